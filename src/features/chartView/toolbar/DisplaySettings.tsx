import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatKey } from '../../../chart';
import { AppText, Button, SettingsChoiceRow, SettingsRow } from '../../../components';
import { spacing } from '../../../theme';
import type { ChartDisplay } from '../useChartDisplay';
import { CapoControl } from './CapoControl';
import { NoteNamesRow } from './NoteNamesRow';
import { SpellingRow } from './SpellingRow';
import { TextSizeRow } from './TextSizeRow';

const MODES = ['chords', 'numbers', 'lyrics'] as const;

export function DisplaySettings({ display }: { display: ChartDisplay }): ReactElement {
  const { t } = useTranslation();
  const { displayKey, writtenKey, mode, notation } = display.options;
  const defaultKey = display.bandKey ?? writtenKey;
  const resetLabelKey = display.bandKey ? 'chartView.resetToBandKey' : 'chartView.resetKey';
  return (
    <>
      <TextSizeRow />
      <SettingsChoiceRow
        label={t('chartView.show')}
        options={MODES.map(value => ({ value, label: t(`chartView.modes.${value}`) }))}
        value={mode}
        onChange={display.setMode}
      />
      <NoteNamesRow />
      <View style={styles.songSettings}>
        <SpellingRow display={display} />
        <SettingsRow label={t('chartView.capo')}>
          <CapoControl display={display} />
        </SettingsRow>
      </View>
      <Button
        variant="outlined"
        label={t(resetLabelKey, { key: formatKey(defaultKey, notation) })}
        isDisabled={displayKey === defaultKey}
        onPress={() => display.selectKey(defaultKey)}
      />
      <AppText variant="caption" color="textSecondary" align="center" style={styles.note}>
        {t('chartView.privateNote')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  songSettings: { marginVertical: spacing.lg },
  note: { marginTop: spacing.md },
});
