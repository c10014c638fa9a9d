import type { Band } from '../../api';
import { AppError, type AppErrorCode } from '../../i18n';
import type { Unsubscribe } from '../../platform';
import type { LiveContent, LiveSession, LiveTransport } from '../liveTransport';
import {
  type Connection,
  type ConnectionListener,
  createReconnectingTransport,
} from '../reconnectingTransport';
import { parseAddress } from './address';
import { browseLocalSessions } from './discovery';
import { connectToHost } from './followerConnection';
import { type LocalPlatform, requireAccess } from './localPlatform';

interface FollowedSession {
  /** Already connected. After a reconnection it emits `content`, then `connect`. */
  transport: LiveTransport;
  /** The state at the handshake. Subscribe, then request `join_session` for the current one. */
  session: LiveSession;
  content: LiveContent;
}

interface JoinOptions {
  platform: LocalPlatform;
  band: Pick<Band, 'localSecret'>;
  /** A discovered address, or the text that the user typed. */
  address: string;
}

interface JoinListener {
  onJoin(followedSession: FollowedSession): void;
  onError(error: AppError): void;
}

function followHost(options: JoinOptions, { onJoin, onError }: JoinListener): void {
  const { platform, band } = options;
  let address = parseAddress(options.address);
  let errorCode: AppErrorCode = 'local_unreachable';
  let sessionId: string | null = null;
  let stopBrowsing: Unsubscribe | undefined;

  const transport = createReconnectingTransport({
    platform,
    openConnection,
    failureCode: 'local_unreachable',
    onFailure() {
      if (sessionId !== null) return;
      transport.close();
      onError(new AppError(errorCode, `Joining address="${options.address}" failed`));
    },
  });

  function close(): void {
    stopBrowsing?.();
    transport.close();
  }

  function completeJoin(session: LiveSession, content: LiveContent): void {
    sessionId = session.id;
    // The leader's phone may get another address when it rejoins the network.
    stopBrowsing = browseLocalSessions(platform, band, sessions => {
      const match = sessions.find(candidate => candidate.sessionId === sessionId);
      if (match) address = parseAddress(match.address);
    });
    onJoin({ transport: { ...transport, close }, session, content });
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
      onClose(closeErrorCode) {
        errorCode = closeErrorCode;
        listener.onClose();
      },
    });
  }
}

/** Rejects with an AppError if the first attempt fails. After it, the transport reconnects. */
export async function joinLocalSession(options: JoinOptions): Promise<FollowedSession> {
  await requireAccess(options.platform.localNetwork);
  return new Promise((onJoin, onError) => followHost(options, { onJoin, onError }));
}
