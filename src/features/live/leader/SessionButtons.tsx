import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatClockTime } from '../../../i18n';
import { useLiveService } from '../contexts';
import { EndTimeSheet } from '../endTime/EndTimeSheet';
import type { JoinedSession } from '../service/liveState';
import { AddressButton } from './AddressButton';
import { BarButton } from './BarButton';
import { EndSessionDialog } from './EndSessionDialog';
import { ProjectorButtons } from './ProjectorButtons';

export function SessionButtons({ joined }: { joined: JoinedSession }): ReactElement {
  const { t } = useTranslation();
  const { updateSession, endSession } = useLiveService();
  const [overlay, setOverlay] = useState<'endTime' | 'end' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const { plannedEnd } = joined.session;
  const endTime = plannedEnd && formatClockTime(plannedEnd);

  return (
    <>
      {joined.mode === 'internet' ? (
        <ProjectorButtons session={joined.session} />
      ) : (
        <AddressButton address={joined.address} />
      )}
      <BarButton
        icon={Flag}
        text={endTime ?? '––:––'}
        aria-label={`${t('live.endTime.title')}, ${endTime ?? t('live.endTime.none')}`}
        onPress={() => setOverlay('endTime')}
      />
      <BarButton text={t('live.end.action')} color="accent" onPress={() => setOverlay('end')} />
      <EndTimeSheet
        plannedEnd={plannedEnd}
        onChange={value => updateSession({ plannedEnd: value })}
        isOpen={overlay === 'endTime'}
        onClose={closeOverlay}
      />
      <EndSessionDialog isOpen={overlay === 'end'} onClose={closeOverlay} onConfirm={endSession} />
    </>
  );
}
