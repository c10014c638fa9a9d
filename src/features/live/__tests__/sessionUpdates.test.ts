import { USER_ID } from '../../../../dev/testing/factories';
import { createJoinedSession } from '../service/liveState';
import { applyChanges, applySnapshot, clearSentChanges } from '../service/sessionUpdates';
import { createPosition, createSession } from './liveApp';

const session = createSession({ leaderId: USER_ID });
const firstTap = { currentItem: createPosition(0, 'chorus-1') };
const secondTap = { currentItem: createPosition(1, 'verse-1') };
const joined = [firstTap, secondTap].reduce(applyChanges, createJoinedSession('internet', session));

it('keeps a later tap pending when an earlier one is acknowledged', () => {
  const result = applySnapshot(clearSentChanges(joined, firstTap), {
    ...session,
    ...firstTap,
    seq: 1,
  });

  expect(result).toMatchObject({ session: { ...secondTap, seq: 2 }, pendingChanges: secondTap });
});

it('drops offline taps after a takeover, although their seq is higher', () => {
  const snapshot = createSession({ seq: 1 });

  const result = applySnapshot(joined, snapshot);

  expect([result.session, result.pendingChanges]).toEqual([snapshot, {}]);
});
