import type { Schemas } from '../../../api';
import type { LiveSession } from '../../../realtime';
import type { JoinedSession, SessionChanges } from './liveState';

export function applySnapshot(joined: JoinedSession, snapshot: LiveSession): JoinedSession {
  const { session, pendingChanges } = joined;
  // After a takeover, the taps that the previous leader made offline no longer count.
  if (snapshot.leaderId !== session.leaderId)
    return { ...joined, session: snapshot, pendingChanges: {} };
  const { currentItem, seq } = snapshot.seq >= session.seq ? snapshot : session;
  return { ...joined, session: { ...snapshot, currentItem, seq, ...pendingChanges } };
}

export function applyPosition(
  joined: JoinedSession,
  event: Schemas['PositionEvent'],
): JoinedSession {
  const { seq, sectionIdx, itemIdx, itemId, songSectionId } = event;
  if (seq <= joined.session.seq) return joined;
  const currentItem = { sectionIdx, itemIdx, itemId, songSectionId };
  return applySnapshot(joined, { ...joined.session, currentItem, seq });
}

/** Shows the leader's changes at once and marks them as pending. */
export function applyChanges(joined: JoinedSession, changes: SessionChanges): JoinedSession {
  const seq = joined.session.seq + (changes.currentItem ? 1 : 0);
  return {
    ...joined,
    session: { ...joined.session, ...changes, seq },
    pendingChanges: { ...joined.pendingChanges, ...changes },
  };
}

/** A field that changed again after `sentChanges` were sent stays pending. */
export function clearSentChanges(
  joined: JoinedSession,
  sentChanges: SessionChanges,
): JoinedSession {
  const unsentEntries = Object.entries(joined.pendingChanges).filter(
    ([field, value]) => value !== sentChanges[field as keyof SessionChanges],
  );
  return { ...joined, pendingChanges: Object.fromEntries(unsentEntries) };
}

export function applyEnd(joined: JoinedSession): JoinedSession {
  return { ...joined, session: { ...joined.session, state: 'ended' }, pendingChanges: {} };
}
