import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { createThemedStyles, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { ErrorText } from './ErrorText';

export interface TextFieldProps extends AppTextInputProps {
  label: string;
  /** Shown under the field while it has no error. */
  hint?: string;
  errorMessage?: string | null;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  errorMessage,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = Boolean(errorMessage);

  return (
    <View>
      <AppText variant="label" color="textSecondary" aria-hidden>
        {label}
      </AppText>
      <View style={[styles.inputRow, isFocused && styles.focused, hasError && styles.invalid]}>
        <AppTextInput
          aria-label={label}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      <ErrorText message={errorMessage} />
      {hint !== undefined && !hasError && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  inputRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.xs,
    borderBottomWidth: sizes.borderWidth,
    borderBottomColor: colors.borderStrong,
  },
  focused: { borderBottomColor: colors.text },
  invalid: { borderBottomColor: colors.accent },
}));
