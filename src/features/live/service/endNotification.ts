import { formatClockTime } from '../../../i18n';
import type { Unsubscribe } from '../../../platform';
import { addMinutes, WARNING_MINUTES } from '../endTime/plannedEnd';
import type { LiveDependencies } from './dependencies';
import type { LiveState, LiveStore } from './liveState';

const NOTIFICATION_ID = 'live-session-end';

function getEndTimeMs({ joined }: LiveState): number | null {
  const plannedEnd = joined?.session.state === 'live' ? joined.session.plannedEnd : null;
  return plannedEnd === null ? null : Date.parse(plannedEnd);
}

/** Keeps one notification scheduled before the end time of the joined session. */
export function startEndNotification(
  { platform: { notificationScheduler }, t, onError }: LiveDependencies,
  store: LiveStore,
): Unsubscribe {
  function updateNotification(endTimeMs: number | null): Promise<void> {
    if (endTimeMs === null || endTimeMs <= Date.now())
      return notificationScheduler.cancel(NOTIFICATION_ID);
    return notificationScheduler.schedule({
      id: NOTIFICATION_ID,
      title: t('live.title'),
      body: t('live.notification', { time: formatClockTime(endTimeMs) }),
      channelName: t('live.title'),
      timestampMs: addMinutes(endTimeMs, -WARNING_MINUTES),
    });
  }

  const unsubscribe = store.subscribe((state, previousState) => {
    const endTimeMs = getEndTimeMs(state);
    if (endTimeMs !== getEndTimeMs(previousState)) updateNotification(endTimeMs).catch(onError);
  });

  return () => {
    unsubscribe();
    updateNotification(null).catch(onError);
  };
}
