import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { limits } from '../../api';
import { AppText, IconButton, Slider } from '../../components';
import { useMetronome, useMetronomeService } from './contexts';
import { getCompoundBeatUnit } from './timeSignature';

export function TempoControl(): ReactElement {
  const { t } = useTranslation();
  const { setBpm } = useMetronomeService();
  const bpm = useMetronome(state => state.bpm);
  const beatUnit = useMetronome(getCompoundBeatUnit);

  return (
    <View>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          label={t('metronome.slower')}
          variant="outlined"
          isDisabled={bpm <= limits.minBpm}
          onPress={() => setBpm(bpm - 1)}
        />
        <AppText variant="display" maxFontSizeMultiplier={1} style={styles.bpm}>
          {bpm}
        </AppText>
        <IconButton
          icon={Plus}
          label={t('metronome.faster')}
          variant="outlined"
          isDisabled={bpm >= limits.maxBpm}
          onPress={() => setBpm(bpm + 1)}
        />
      </View>
      <AppText variant="label" color="textSecondary" align="center">
        {t(beatUnit ? `metronome.compoundBpm.${beatUnit}` : 'metronome.bpm')}
      </AppText>
      <Slider
        label={t('metronome.tempo')}
        value={bpm}
        minimumValue={limits.minBpm}
        maximumValue={limits.maxBpm}
        onChange={setBpm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  bpm: { fontSize: 80, lineHeight: 88 },
});
