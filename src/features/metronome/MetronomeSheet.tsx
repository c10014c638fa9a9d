import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  SettingsChoiceRow,
  SettingsRow,
  type SheetProps,
  Switch,
} from '../../components';
import { TIMBRES } from '../../platform/audio';
import { BeatDots } from './BeatDots';
import { useMetronome, useMetronomeService } from './contexts';
import type { MetronomeSong } from './metronomeService';
import { PlaybackButtons } from './PlaybackButtons';
import { SongTempoRow } from './SongTempoRow';
import { TempoControl } from './TempoControl';
import { TimeSignatureRow } from './TimeSignatureRow';

interface MetronomeSheetProps extends SheetProps {
  song: MetronomeSong;
}

export function MetronomeSheet({ song, ...sheetProps }: MetronomeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { setPreferences } = useMetronomeService();
  const timbre = useMetronome(state => state.timbre);
  const hasAccent = useMetronome(state => state.hasAccent);

  return (
    <BottomSheet {...sheetProps} title={t('metronome.title')} footer={<PlaybackButtons />}>
      <BeatDots />
      <TempoControl />
      <SongTempoRow song={song} />
      <TimeSignatureRow />
      <SettingsChoiceRow
        label={t('metronome.sound')}
        options={TIMBRES.map(value => ({ value, label: t(`metronome.timbres.${value}`) }))}
        value={timbre}
        onChange={value => setPreferences({ timbre: value })}
      />
      <SettingsRow label={t('metronome.accent')}>
        <Switch
          label={t('metronome.firstBeat')}
          isOn={hasAccent}
          onChange={isOn => setPreferences({ hasAccent: isOn })}
        />
      </SettingsRow>
    </BottomSheet>
  );
}
