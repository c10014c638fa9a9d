import Wifi from 'lucide-react-native/icons/wifi';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, BottomSheet } from '../../../components';
import { createThemedStyles, spacing } from '../../../theme';
import { BarButton } from './BarButton';

/** Shows the address of a local session, and how the band joins it. */
export function AddressButton({ address }: { address: string | null }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <BarButton
        testID="hostAddress"
        icon={Wifi}
        text={address ?? t('live.modes.local')}
        accessibilityHint={t('live.address.hostTitle')}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        title={t('live.address.hostTitle')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <AppText color="textSecondary">{t('live.address.hostMessage')}</AppText>
        <AppText
          selectable
          variant={address ? 'button' : 'body'}
          align="center"
          style={[styles.card, address !== null && styles.address]}
        >
          {address ?? t('live.address.unknown')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('live.address.keepOpen')}
        </AppText>
      </BottomSheet>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { marginVertical: spacing.lg, padding: spacing.lg, backgroundColor: colors.surface },
  address: { fontSize: 22, lineHeight: 30 },
}));
