import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatKey, transposeKey } from '../../../chart';
import { AppText, Icon, IconButton } from '../../../components';
import type { ChartDisplay } from '../useChartDisplay';
import { useIsNarrowWindow } from '../useIsNarrowWindow';
import { ToolbarButton } from './ToolbarButton';

interface KeyStepperProps {
  display: ChartDisplay;
  isPickerOpen: boolean;
  onTogglePicker: () => void;
}

// Fits the widest key name, so that − and + stay under the finger while stepping.
const KEY_BUTTON_SIZES = {
  regular: { width: 72, fontSize: 22 },
  narrow: { width: 54, fontSize: 17 },
};

export function KeyStepper({
  display,
  isPickerOpen,
  onTogglePicker,
}: KeyStepperProps): ReactElement {
  const { t } = useTranslation();
  const { displayKey, writtenKey, notation } = display.options;
  const keyName = formatKey(displayKey, notation);
  const isNarrow = useIsNarrowWindow();
  const { width, fontSize } = KEY_BUTTON_SIZES[isNarrow ? 'narrow' : 'regular'];

  function stepKey(semitones: number): void {
    display.selectKey(transposeKey(displayKey, semitones, writtenKey));
  }

  return (
    <>
      <IconButton icon={Minus} label={t('chartView.transposeDown')} onPress={() => stepKey(-1)} />
      <ToolbarButton
        aria-label={t('chartView.currentKey', { key: keyName })}
        aria-expanded={isPickerOpen}
        width={width}
        onPress={onTogglePicker}
      >
        <AppText
          variant="chord"
          color="accent"
          maxFontSizeMultiplier={1.2}
          style={[styles.key, { fontSize }]}
        >
          {keyName}
        </AppText>
        <Icon source={isPickerOpen ? ChevronDown : ChevronUp} size={14} />
      </ToolbarButton>
      <IconButton icon={Plus} label={t('chartView.transposeUp')} onPress={() => stepKey(1)} />
    </>
  );
}

const styles = StyleSheet.create({
  key: { lineHeight: 29 },
});
