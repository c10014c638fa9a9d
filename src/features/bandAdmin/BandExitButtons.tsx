import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ButtonRow, DestructiveButton } from '../../components';
import { sizes, spacing } from '../../theme';
import { useActiveBand, useBandsService } from '../bands';
import { useBandSongs } from '../songs';
import { useMembersService } from './contexts';

export function BandExitButtons(): ReactElement {
  const { t } = useTranslation();
  const band = useActiveBand();
  const bands = useBandsService();
  const members = useMembersService();
  const songCount = useBandSongs(band.id).length;

  return (
    <View style={styles.footer}>
      <ButtonRow>
        <DestructiveButton
          label={t('bandAdmin.leave.action')}
          title={t('bandAdmin.leave.title')}
          message={t('bandAdmin.leave.message', { band: band.name })}
          confirmLabel={t('bandAdmin.leave.confirm')}
          onConfirm={() => members.leaveBand(band.id)}
        />
        {band.role === 'admin' && (
          <DestructiveButton
            label={t('bandAdmin.delete.action')}
            title={t('bandAdmin.delete.title')}
            message={t('bandAdmin.delete.message', { band: band.name, songCount })}
            confirmLabel={t('common.delete')}
            onConfirm={() => bands.deleteBand(band.id)}
          />
        )}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: 'auto', paddingTop: spacing.xl, paddingHorizontal: sizes.screenMargin },
});
