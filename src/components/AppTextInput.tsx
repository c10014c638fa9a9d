import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createThemedStyles, fonts, sizes, useColors, useThemeName } from '../theme';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** An undecorated input in the theme's font and colors. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <TextInput
      keyboardAppearance={useThemeName()}
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.accent}
      selectionColor={colors.borderStrong}
      underlineColorAndroid="transparent"
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.compactTouchTarget,
    padding: 0,
    fontFamily: fonts.text,
    fontSize: 18,
    color: colors.text,
  },
}));
