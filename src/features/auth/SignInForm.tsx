import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { hasErrorCode, type Schemas } from '../../api';
import { Button, ErrorText, TextButton, useAsyncAction } from '../../components';
import { spacing } from '../../theme';
import { useAuthService } from './contexts';
import { EmailField } from './EmailField';
import { formStyles } from './formStyles';
import { PasswordField } from './PasswordField';
import { createEmailSchema } from './schemas';

interface SignInFormProps {
  onCreateAccount: (email: string) => void;
  onResetPassword: (account: { email: string; isMigratedAccount: boolean }) => void;
}

export function SignInForm({ onCreateAccount, onResetPassword }: SignInFormProps): ReactElement {
  const { t } = useTranslation();
  const auth = useAuthService();
  const signIn = useAsyncAction(async (credentials: Schemas['LoginRequest']) => {
    try {
      await auth.signIn(credentials);
    } catch (error) {
      if (!hasErrorCode(error, 'password_reset_required')) {
        throw error;
      }
      onResetPassword({ email: credentials.email, isMigratedAccount: true });
    }
  });
  const schema = z.object({
    email: createEmailSchema(t),
    password: z.string().min(1, t('auth.passwordRequired')),
  });
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = handleSubmit(credentials => signIn.execute(credentials));

  return (
    <View style={formStyles.form}>
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={() => submitForm()}
      />
      <TextButton
        variant="link"
        label={t('auth.forgotPassword')}
        onPress={() => onResetPassword({ email: getValues('email'), isMigratedAccount: false })}
        style={styles.resetLink}
      />
      <View style={formStyles.actions}>
        <ErrorText message={signIn.errorMessage} />
        <Button label={t('auth.signIn')} isLoading={signIn.isPending} onPress={submitForm} />
        <Button
          variant="outlined"
          label={t('auth.createAccount')}
          onPress={() => onCreateAccount(getValues('email'))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  resetLink: { alignSelf: 'flex-end', marginVertical: -spacing.lg },
});
