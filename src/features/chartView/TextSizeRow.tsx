import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, SettingsRow, Slider } from '../../components';
import { layoutStyles, spacing } from '../../theme';
import { useAccountService, useUser } from '../auth';

const MIN_TEXT_SIZE_PT = 12;
const MAX_TEXT_SIZE_PT = 40;

export function TextSizeRow(): ReactElement {
  const { t } = useTranslation();
  const account = useAccountService();
  const textSize = useUser(user => user.textSize);
  return (
    <SettingsRow label={t('chartView.textSize')}>
      <View style={styles.control}>
        <View style={layoutStyles.fill}>
          <Slider
            label={t('chartView.textSize')}
            value={textSize}
            minimumValue={MIN_TEXT_SIZE_PT}
            maximumValue={MAX_TEXT_SIZE_PT}
            onChange={value => account.updateSettings({ textSize: value })}
          />
        </View>
        <AppText variant="button">{t('chartView.points', { size: textSize })}</AppText>
      </View>
    </SettingsRow>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
});
