import EyeOff from 'lucide-react-native/icons/eye-off';
import Projector from 'lucide-react-native/icons/projector';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShareText } from '../../../components';
import { usePlatform } from '../../../platform';
import type { LiveSession } from '../../../realtime';
import { useLiveService } from '../contexts';
import { BarButton } from './BarButton';

export function ProjectorButtons({ session }: { session: LiveSession }): ReactElement {
  const { t } = useTranslation();
  const { updateSession } = useLiveService();
  const shareText = useShareText();
  const { projectorId, isBlank } = session;
  const link = `${usePlatform().apiUrl}/projector?id=${projectorId}`;

  return (
    <>
      <BarButton
        icon={Projector}
        text={projectorId}
        aria-label={t('live.projector.share', { projectorId })}
        onPress={() => shareText(t('live.projector.message', { projectorId, link }))}
      />
      <BarButton
        role="switch"
        aria-checked={isBlank}
        icon={EyeOff}
        text={t('live.projector.blank')}
        isFilled={isBlank}
        onPress={() => updateSession({ isBlank: !isBlank })}
      />
    </>
  );
}
