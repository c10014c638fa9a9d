import type { Playlist, Schemas, Song } from '../api';
import { AppError, type AppErrorCode } from '../i18n';
import type { Emitter } from './emitter';

export type LiveAck = Schemas['LiveAck'];
export type LivePosition = Schemas['LivePosition'];
export type LiveSession = Schemas['LiveSession'];

export interface LiveContent {
  playlist: Playlist;
  songs: Song[];
}

/** The events that a client sends, with their payloads. */
export interface LiveRequests {
  join_session: Schemas['SessionReference'];
  position: Schemas['PositionEvent'];
  update_session: Schemas['SessionUpdate'];
  end_session: Schemas['SessionReference'];
  takeover: Schemas['SessionReference'];
}

/** The events that the server or a local host sends, with their payloads. */
interface ServerEvents {
  band_changed: Schemas['BandChangedEvent'];
  position: Schemas['PositionEvent'];
  session_updated: LiveSession;
  takeover: LiveSession;
  warning: Schemas['WarningEvent'];
  end_session: Schemas['SessionReference'];
}

export interface LiveEvents extends ServerEvents {
  connect: undefined;
  disconnect: undefined;
  /** For a follower of a local session: the leader's playlist and songs. */
  content: LiveContent;
  /** For the leader of a local session: the new address to show. */
  address: string | null;
}

/** A connection to the server or to a local host. It reconnects until it is closed. */
export interface LiveTransport extends Pick<Emitter<LiveEvents>, 'subscribe'> {
  isConnected(): boolean;
  /** Rejects with an AppError. Without a connection it rejects at once and is never sent. */
  request<Name extends keyof LiveRequests>(
    name: Name,
    payload: LiveRequests[Name],
  ): Promise<LiveSession>;
  close(): void;
}

const CONNECTION_FAILURE_CODES: AppErrorCode[] = ['network_error', 'timeout', 'local_unreachable'];

/** True if a request got no answer, so that it may or may not have been applied. */
export function isConnectionFailure(error: unknown): boolean {
  return error instanceof AppError && CONNECTION_FAILURE_CODES.includes(error.code);
}

export function unwrapAck({ session, error }: LiveAck): LiveSession {
  if (session) return session;
  throw new AppError(error?.code ?? 'unknown', error?.message ?? 'session=null and error=null');
}
