import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SettingsChoiceRow } from '../../components';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n';
import { useAccountService, useUser } from '../auth';
import { ChartSample, NoteNamesRow, TextSizeRow } from '../chartView';

const THEMES = ['light', 'dark', 'system'] as const;
const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({
  value,
  label: value,
  accessibilityLabel: LANGUAGE_NAMES[value],
}));

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useAccountService();
  const language = useUser(user => user.language);
  const theme = useUser(user => user.theme);
  return (
    <View>
      <SettingsChoiceRow
        label={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={value => updateSettings({ language: value })}
      />
      <SettingsChoiceRow
        label={t('settings.theme')}
        options={THEMES.map(value => ({ value, label: t(`settings.themes.${value}`) }))}
        value={theme}
        onChange={value => updateSettings({ theme: value })}
      />
      <NoteNamesRow />
      <TextSizeRow>
        <ChartSample />
      </TextSizeRow>
    </View>
  );
}
