import type { Band } from '../../api';
import { AppError } from '../../i18n';
import type { LiveContent, LiveSession, LiveTransport } from '../liveTransport';
import {
  type Connection,
  type ConnectionListener,
  createReconnectingTransport,
} from '../reconnectingTransport';
import { type LocalPlatform, requireAccess } from './access';
import { parseAddress } from './address';
import { browseLocalSessions } from './discovery';
import { connectToHost } from './followerConnection';

export interface JoinedSession {
  /** Already connected. After a reconnection it emits `content`, then `connect`. */
  transport: LiveTransport;
  session: LiveSession;
  content: LiveContent;
}

interface JoinOptions {
  platform: LocalPlatform;
  band: Pick<Band, 'localSecret'>;
  /** A discovered address, or the text that the user typed. */
  address: string;
}

function followHost({ platform, band, address: addressText }: JoinOptions): Promise<JoinedSession> {
  return new Promise((resolve, reject) => {
    let address = parseAddress(addressText);
    let sessionId: string | null = null;
    let stopBrowsing = (): void => undefined;

    function completeJoin(session: LiveSession, content: LiveContent): void {
      sessionId = session.id;
      // The leader's phone may get another address when it rejoins the network.
      stopBrowsing = browseLocalSessions(platform, band, sessions => {
        const match = sessions.find(candidate => candidate.sessionId === sessionId);
        if (match) address = parseAddress(match.address);
      });
      resolve({ transport: { ...transport, close }, session, content });
    }

    function close(): void {
      stopBrowsing();
      transport.close();
    }

    function openConnection(listener: ConnectionListener): Connection {
      // The host may have started another session, in which case `join_session` gives not_found.
      let isSameSession = false;
      return connectToHost({
        network: platform.localNetwork,
        address,
        secret: band.localSecret,
        onContent(content, session) {
          if (sessionId === null) completeJoin(session, content);
          isSameSession = session.id === sessionId;
          if (isSameSession) listener.onEvent('content', content);
          listener.onOpen();
        },
        onEvent: ({ name, payload }) => isSameSession && listener.onEvent(name, payload),
        onClose(errorCode) {
          if (sessionId !== null) return listener.onClose();
          reject(new AppError(errorCode, `Joining address="${addressText}" failed`));
          close();
        },
      });
    }

    const transport = createReconnectingTransport({
      platform,
      openConnection,
      failureCode: 'local_unreachable',
    });
  });
}

/** Rejects with an AppError if the first attempt fails. After it, the transport reconnects. */
export async function joinLocalSession(options: JoinOptions): Promise<JoinedSession> {
  await requireAccess(options.platform.localNetwork);
  return followHost(options);
}
