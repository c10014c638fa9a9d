import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsChoiceRow, SettingsLinkRow } from '../../components';
import { TIMBRES } from '../../platform/audio';
import { useMetronome, useMetronomeService } from './contexts';

/** Expands in place, so that sounds can be compared during playback. */
export function TimbreRow(): ReactElement {
  const { t } = useTranslation();
  const { setPreferences } = useMetronomeService();
  const timbre = useMetronome(state => state.timbre);
  const [isExpanded, setIsExpanded] = useState(false);

  if (!isExpanded) {
    return (
      <SettingsLinkRow
        label={t('metronome.sound')}
        value={t(`metronome.timbres.${timbre}`)}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <SettingsChoiceRow
      label={t('metronome.sound')}
      options={TIMBRES.map(value => ({ value, label: t(`metronome.timbres.${value}`) }))}
      value={timbre}
      onChange={value => setPreferences({ timbre: value })}
    />
  );
}
