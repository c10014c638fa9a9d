import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatKey, transposeKey } from '../../chart';
import { AppText, Icon, IconButton } from '../../components';
import { ToolbarButton } from './ToolbarButton';
import type { ChartDisplay } from './useChartDisplay';

interface KeyStepperProps {
  display: ChartDisplay;
  isPickerOpen: boolean;
  onTogglePicker: () => void;
}

// Fits the widest key name, so that − and + stay under the finger while stepping.
const KEY_BUTTON_WIDTH = 72;

export function KeyStepper({
  display,
  isPickerOpen,
  onTogglePicker,
}: KeyStepperProps): ReactElement {
  const { t } = useTranslation();
  const { displayKey, writtenKey, notation } = display.options;
  const keyName = formatKey(displayKey, notation);

  function stepKey(semitones: number): void {
    display.selectKey(transposeKey(displayKey, semitones, writtenKey));
  }

  return (
    <>
      <IconButton icon={Minus} label={t('chartView.transposeDown')} onPress={() => stepKey(-1)} />
      <ToolbarButton
        aria-label={t('chartView.currentKey', { key: keyName })}
        aria-expanded={isPickerOpen}
        minWidth={KEY_BUTTON_WIDTH}
        onPress={onTogglePicker}
      >
        <AppText variant="chord" color="accent" maxFontSizeMultiplier={1.2} style={styles.key}>
          {keyName}
        </AppText>
        <Icon source={isPickerOpen ? ChevronDown : ChevronUp} size={14} />
      </ToolbarButton>
      <IconButton icon={Plus} label={t('chartView.transposeUp')} onPress={() => stepKey(1)} />
    </>
  );
}

const styles = StyleSheet.create({
  key: { fontSize: 22, lineHeight: 29 },
});
