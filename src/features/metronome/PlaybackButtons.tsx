import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../../components';
import { useMetronome, useMetronomeService } from './contexts';
import { createTapRecorder } from './tapTempo';

export function PlaybackButtons(): ReactElement {
  const { t } = useTranslation();
  const { setBpm, togglePlayback } = useMetronomeService();
  const isPlaying = useMetronome(state => state.isPlaying);
  const [recordTap] = useState(createTapRecorder);

  function handleTap(): void {
    const bpm = recordTap(Date.now());
    if (bpm !== null) setBpm(bpm);
  }

  return (
    <ButtonRow>
      <Button label={t('metronome.tapTempo')} variant="outlined" onPress={handleTap} />
      <Button
        label={t(isPlaying ? 'metronome.stop' : 'metronome.start')}
        icon={isPlaying ? Square : Play}
        onPress={togglePlayback}
      />
    </ButtonRow>
  );
}
