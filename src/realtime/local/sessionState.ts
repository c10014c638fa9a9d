import type { LiveRequests, LiveSession } from '../liveTransport';
import {
  type LocalAck,
  type LocalErrorCode,
  type LocalEvent,
  type LocalRequest,
  requestSchema,
} from './payloadSchemas';

/** The server's rules for one session, without the network. */
export interface SessionState {
  getSession(): LiveSession;
  /** `request` is an unvalidated `{name, payload}`. */
  handleRequest(request: unknown, sender: { isLeader: boolean }): LocalAck;
  /** Does nothing if the session has ended. */
  endSession(): void;
}

export interface Clock {
  /** Returns epoch milliseconds. */
  now(): number;
}

interface SessionStateOptions {
  initialSession: LiveSession;
  clock: Clock;
  onEvent(event: LocalEvent): void;
}

const WARNING_LEAD_MS = 5 * 60_000;
const AUTOMATIC_END_DELAY_MS = 30 * 60_000;
const INACTIVITY_TIMEOUT_MS = 6 * 3_600_000;
// One long timer would fire late, because timers pause while the phone sleeps.
const DEADLINE_CHECK_INTERVAL_MS = 1_000;

function createErrorAck(code: LocalErrorCode, message: string): LocalAck {
  return { session: null, error: { code, message } };
}

function findErrorCode(
  session: LiveSession,
  { name, payload }: LocalRequest,
  isLeader: boolean,
): LocalErrorCode | null {
  if (payload.sessionId !== session.id) return 'not_found';
  if (name === 'join_session') return null;
  // The session runs on the leader's phone, so whoever reaches it has reached the leader.
  if (!isLeader) return name === 'takeover' ? 'leader_connected' : 'not_leader';
  return session.state === 'ended' && name !== 'end_session' ? 'session_ended' : null;
}

export function createSessionState({
  initialSession,
  clock,
  onEvent,
}: SessionStateOptions): SessionState {
  const sessionId = initialSession.id;
  const deadlineTimer = setInterval(checkDeadlines, DEADLINE_CHECK_INTERVAL_MS);
  let session = initialSession;
  let lastActivityMs = clock.now();
  let warnedEndMs: number | null = null;

  function isExpired(plannedEnd?: string | null): boolean {
    return plannedEnd != null && clock.now() >= Date.parse(plannedEnd) + AUTOMATIC_END_DELAY_MS;
  }

  function endSession(): void {
    if (session.state === 'ended') return;
    clearInterval(deadlineTimer);
    session = { ...session, state: 'ended' };
    onEvent({ name: 'end_session', payload: { sessionId } });
  }

  function checkDeadlines(): void {
    const { plannedEnd } = session;
    if (plannedEnd === null) {
      if (clock.now() >= lastActivityMs + INACTIVITY_TIMEOUT_MS) endSession();
      return;
    }
    if (isExpired(plannedEnd)) return endSession();
    const plannedEndMs = Date.parse(plannedEnd);
    if (clock.now() >= plannedEndMs - WARNING_LEAD_MS && warnedEndMs !== plannedEndMs) {
      warnedEndMs = plannedEndMs;
      onEvent({ name: 'warning', payload: { sessionId, plannedEnd } });
    }
  }

  function setPosition(payload: LiveRequests['position']): void {
    const { sessionId: _sessionId, seq, ...currentItem } = payload;
    if (seq <= session.seq) return;
    lastActivityMs = clock.now();
    session = { ...session, seq, currentItem };
    onEvent({ name: 'position', payload });
  }

  function updateSession(update: LiveRequests['update_session']): void {
    const { plannedEnd = session.plannedEnd } = update;
    lastActivityMs = clock.now();
    session = { ...session, plannedEnd, isBlank: update.isBlank ?? session.isBlank };
    onEvent({ name: 'session_updated', payload: session });
  }

  function handleRequest(input: unknown, { isLeader }: { isLeader: boolean }): LocalAck {
    const { data: request, error } = requestSchema.safeParse(input);
    if (error) return createErrorAck('validation_failed', error.message);
    const errorCode = findErrorCode(session, request, isLeader);
    if (errorCode) {
      return createErrorAck(errorCode, `request=${request.name} failed with code=${errorCode}`);
    }
    if (request.name === 'update_session' && isExpired(request.payload.plannedEnd)) {
      return createErrorAck(
        'validation_failed',
        `plannedEnd=${request.payload.plannedEnd} has expired`,
      );
    }
    if (request.name === 'position') setPosition(request.payload);
    if (request.name === 'update_session') updateSession(request.payload);
    if (request.name === 'end_session') endSession();
    return { session, error: null };
  }

  return { getSession: () => session, handleRequest, endSession };
}
