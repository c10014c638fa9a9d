import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, IconButton } from '../../components';
import { createThemedStyles, layoutStyles, sizes, spacing } from '../../theme';
import { DisplaySheet } from './DisplaySheet';
import { KeyPicker } from './KeyPicker';
import { KeyStepper } from './KeyStepper';
import { ToolbarButton } from './ToolbarButton';
import type { ChartDisplay } from './useChartDisplay';

interface ChartToolbarProps extends PropsWithChildren {
  display: ChartDisplay;
  isPickerOpen: boolean;
  onTogglePicker: () => void;
}

const NUMBERS_BUTTON_WIDTH = 56;

/** The key picker and the controls below a chart. `children` are further buttons. */
export function ChartToolbar({
  display,
  isPickerOpen,
  onTogglePicker,
  children,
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
          minWidth={NUMBERS_BUTTON_WIDTH}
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
        {children}
      </View>
      <DisplaySheet display={display} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // Leaves seven 44 pt keys on a 320 pt screen.
  toolbar: { paddingHorizontal: 6, borderTopWidth: sizes.borderWidth, borderTopColor: colors.text },
  picker: { paddingTop: spacing.sm },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    paddingVertical: spacing.xs,
  },
  divider: { width: sizes.borderWidth, height: spacing.xl, backgroundColor: colors.border },
  numbers: { fontSize: 14 },
}));
