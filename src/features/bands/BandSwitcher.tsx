import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { AppText, BottomSheet, Button, ButtonRow, Icon } from '../../components';
import { opacities, sizes, spacing } from '../../theme';
import { BandList } from './BandList';
import { useActiveBand, useBandsService } from './contexts';
import { CreateBandSheet } from './CreateBandSheet';
import { JoinBandSheet } from './JoinBandSheet';

/** The header of a tab: names the active band and opens the band picker. */
export function BandSwitcher(): ReactElement {
  const { t } = useTranslation();
  const band = useActiveBand();
  const { selectBand } = useBandsService();
  const [openSheet, setOpenSheet] = useState<'picker' | 'create' | 'join' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('bands.switchBand', { name: band.name })}
        onPress={() => setOpenSheet('picker')}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <AppText variant="label" numberOfLines={1} style={styles.name}>
          {band.name}
        </AppText>
        <Icon source={ChevronDown} size={sizes.smallIcon} />
      </Pressable>
      <BottomSheet
        isOpen={openSheet === 'picker'}
        onClose={closeSheet}
        title={t('bands.pickerTitle')}
        layout="rows"
        footer={
          <ButtonRow>
            <Button
              variant="outlined"
              label={t('bands.createBand')}
              onPress={() => setOpenSheet('create')}
            />
            <Button
              variant="outlined"
              label={t('bands.joinWithCode')}
              onPress={() => setOpenSheet('join')}
            />
          </ButtonRow>
        }
      >
        <BandList
          activeBandId={band.id}
          onSelect={bandId => {
            closeSheet();
            selectBand(bandId);
          }}
        />
      </BottomSheet>
      <CreateBandSheet isOpen={openSheet === 'create'} onClose={closeSheet} />
      <JoinBandSheet isOpen={openSheet === 'join'} onClose={closeSheet} />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: spacing.xs,
    paddingHorizontal: sizes.screenMargin,
  },
  pressed: { opacity: opacities.pressed },
  name: { flexShrink: 1 },
});
