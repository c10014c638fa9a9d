import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, SettingsRow, type SheetProps, Switch } from '../../components';
import { BeatDots } from './BeatDots';
import { useMetronome, useMetronomeService } from './contexts';
import type { MetronomeSong } from './metronomeService';
import { PlaybackButtons } from './PlaybackButtons';
import { SongTempoRow } from './SongTempoRow';
import { TempoControl } from './TempoControl';
import { TimbreRow } from './TimbreRow';
import { TimeSignatureRow } from './TimeSignatureRow';

interface MetronomeSheetProps extends SheetProps {
  song: MetronomeSong;
}

export function MetronomeSheet({ song, ...sheetProps }: MetronomeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { setPreferences } = useMetronomeService();
  const hasAccent = useMetronome(state => state.hasAccent);

  return (
    <BottomSheet {...sheetProps} title={t('metronome.title')} footer={<PlaybackButtons />}>
      <BeatDots />
      <TempoControl />
      <SongTempoRow song={song} />
      <TimeSignatureRow />
      <TimbreRow />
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
