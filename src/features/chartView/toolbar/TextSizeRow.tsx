import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { limits } from '../../../api';
import { AppText, SettingsRow, Slider } from '../../../components';
import { layoutStyles, spacing } from '../../../theme';
import { useAccountService, useUser } from '../../auth';

export function TextSizeRow({ children }: PropsWithChildren): ReactElement {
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
            minimumValue={limits.minTextSize}
            maximumValue={limits.maxTextSize}
            onChange={value => account.updateSettings({ textSize: value })}
          />
        </View>
        <AppText variant="button">{t('chartView.points', { size: textSize })}</AppText>
      </View>
      {children}
    </SettingsRow>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
});
