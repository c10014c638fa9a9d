import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, BottomSheet, IconButton } from '../../../components';
import { createThemedStyles, layoutStyles, sizes, spacing } from '../../../theme';
import type { ChartDisplay } from '../useChartDisplay';
import { DisplaySettings } from './DisplaySettings';
import { KeyPicker } from './KeyPicker';
import { KeyStepper } from './KeyStepper';
import { StageToolButtons } from './StageToolButtons';
import { ToolbarButton } from './ToolbarButton';

interface ChartToolbarProps {
  display: ChartDisplay;
  isPickerOpen: boolean;
  onTogglePicker: () => void;
}

/** The key picker and the controls below a chart. */
export function ChartToolbar({
  display,
  isPickerOpen,
  onTogglePicker,
}: ChartToolbarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { displayKey, writtenKey, notation, mode } = display.options;
  const showsNumbers = mode === 'numbers';

  return (
    <View style={[styles.toolbar, { paddingBottom: insets.bottom }]}>
      {isPickerOpen && (
        <View style={styles.picker}>
          <KeyPicker
            selectedKey={displayKey}
            writtenKey={writtenKey}
            notation={notation}
            onSelect={display.selectKey}
          />
        </View>
      )}
      <View style={[layoutStyles.contentWidth, styles.buttons]}>
        <KeyStepper display={display} isPickerOpen={isPickerOpen} onTogglePicker={onTogglePicker} />
        <View style={styles.divider} />
        <ToolbarButton
          role="switch"
          aria-label={t('chartView.nashvilleNumbers')}
          aria-checked={showsNumbers}
          isFilled={showsNumbers}
          width={sizes.compactTouchTarget}
          onPress={() => display.setMode(showsNumbers ? 'chords' : 'numbers')}
        >
          <AppText
            variant="chord"
            color={showsNumbers ? 'background' : 'text'}
            maxFontSizeMultiplier={1.2}
            style={styles.numbers}
          >
            1·4·5
          </AppText>
        </ToolbarButton>
        <IconButton
          icon={ALargeSmall}
          label={t('chartView.display')}
          onPress={() => setIsSheetOpen(true)}
        />
        <StageToolButtons song={display.song} />
      </View>
      <BottomSheet
        title={t('chartView.display')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <DisplaySettings display={display} />
      </BottomSheet>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  toolbar: { borderTopWidth: sizes.borderWidth, borderTopColor: colors.text },
  // Leaves seven 44 pt keys on a 320 pt screen.
  picker: { paddingHorizontal: 6, paddingTop: spacing.sm },
  // The margin shrinks to nothing on a 320 pt screen, which the seven buttons fill.
  buttons: {
    width: '96%',
    minWidth: 320,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    paddingVertical: spacing.xs,
  },
  divider: { width: sizes.borderWidth, height: spacing.xl, backgroundColor: colors.border },
  numbers: { fontSize: 14 },
}));
