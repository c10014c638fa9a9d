import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton, SettingsRow } from '../../components';
import { layoutStyles } from '../../theme';
import { useMetronome, useMetronomeService } from './contexts';
import type { MetronomeSong } from './metronomeService';

/** The tempo written in the song, with a button that restores it after a change. */
export function SongTempoRow({ song }: { song: MetronomeSong }): ReactElement {
  const { t } = useTranslation();
  const { setBpm, setTimeSignature } = useMetronomeService();
  const { bpm, timeSignature } = song;
  const isBpmChanged = useMetronome(state => bpm !== null && state.bpm !== bpm);
  const isTimeSignatureChanged = useMetronome(state => state.timeSignature !== timeSignature);

  function restoreTempo(): void {
    if (bpm !== null) setBpm(bpm);
    if (isTimeSignatureChanged) setTimeSignature(timeSignature);
  }

  return (
    <SettingsRow label={t('metronome.song')}>
      <View style={styles.value}>
        <AppText color="textSecondary" style={layoutStyles.fill}>
          {bpm === null ? t('metronome.noTempo') : t('metronome.songTempo', { bpm, timeSignature })}
        </AppText>
        {(isBpmChanged || isTimeSignatureChanged) && (
          <IconButton icon={RotateCcw} label={t('metronome.restoreTempo')} onPress={restoreTempo} />
        )}
      </View>
    </SettingsRow>
  );
}

const styles = StyleSheet.create({
  value: { flexDirection: 'row', alignItems: 'center' },
});
