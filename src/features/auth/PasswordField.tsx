import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { limits } from '../../api';
import { FormTextField, type FormTextFieldProps, IconButton } from '../../components';
import { sizes, spacing } from '../../theme';

interface PasswordFieldProps<Values extends FieldValues, Output> extends FormTextFieldProps<
  Values,
  Output
> {
  isNewPassword?: boolean;
}

export function PasswordField<Values extends FieldValues, Output>({
  isNewPassword = false,
  ...fieldProps
}: PasswordFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      hint={isNewPassword ? t('auth.passwordHint', { limit: limits.minPasswordLength }) : undefined}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
          style={styles.toggle}
        />
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { height: sizes.compactTouchTarget, marginRight: -spacing.md },
});
