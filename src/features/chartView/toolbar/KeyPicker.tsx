import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatKey, getKeyPitch, getPickerKeys, type Notation } from '../../../chart';
import { layoutStyles } from '../../../theme';
import { KeyButton } from './KeyButton';

interface KeyPickerProps {
  selectedKey: string;
  /** Sets the mode of the twelve keys and carries the dot. */
  writtenKey: string;
  notation: Notation;
  onSelect: (key: string) => void;
}

const BLACK_KEY_PITCHES = [1, 3, 6, 8, 10];
// On a phone in landscape, two rows of keys would leave little height for the chart.
const MIN_TWO_ROW_WINDOW_HEIGHT = 480;
const MIN_SINGLE_ROW_WINDOW_WIDTH = 560;

/** The twelve keys, laid out as one piano octave. */
export function KeyPicker({
  selectedKey,
  writtenKey,
  notation,
  onSelect,
}: KeyPickerProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const isSingleRow = height < MIN_TWO_ROW_WINDOW_HEIGHT && width >= MIN_SINGLE_ROW_WINDOW_WIDTH;
  const selectedPitch = getKeyPitch(selectedKey);

  const buttons = getPickerKeys(writtenKey).map((key, pitch) => (
    <KeyButton
      key={pitch}
      value={key}
      label={formatKey(key, notation)}
      isBlackKey={BLACK_KEY_PITCHES.includes(pitch)}
      isSelected={pitch === selectedPitch}
      isWrittenKey={key === writtenKey}
      onSelect={onSelect}
    />
  ));
  const blackKeys = buttons.filter((_button, pitch) => BLACK_KEY_PITCHES.includes(pitch));
  const whiteKeys = buttons.filter(button => !blackKeys.includes(button));

  return (
    <View role="radiogroup" aria-label={t('chartView.key')} style={layoutStyles.contentWidth}>
      {!isSingleRow && (
        <View style={styles.row}>
          <View style={styles.halfKey} />
          {blackKeys.slice(0, 2)}
          <View style={layoutStyles.fill} />
          {blackKeys.slice(2)}
          <View style={styles.halfKey} />
        </View>
      )}
      <View style={styles.row}>{isSingleRow ? buttons : whiteKeys}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  halfKey: { flex: 0.5 },
});
