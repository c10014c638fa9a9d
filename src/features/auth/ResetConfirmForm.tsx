import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import {
  AppText,
  Button,
  ErrorText,
  FormTextField,
  TextButton,
  useAsyncAction,
} from '../../components';
import { useAuthService } from './contexts';
import { formStyles } from './formStyles';
import { PasswordField } from './PasswordField';
import { createNewPasswordSchema, createResetCodeSchema } from './schemas';

interface ResetConfirmFormProps {
  email: string;
  onChangeEmail: () => void;
}

export function ResetConfirmForm({ email, onChangeEmail }: ResetConfirmFormProps): ReactElement {
  const { t } = useTranslation();
  const reset = useAsyncAction(useAuthService().confirmPasswordReset);
  const schema = z.object({ code: createResetCodeSchema(t), password: createNewPasswordSchema(t) });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: '', password: '' },
  });
  const submitForm = handleSubmit(values => reset.execute({ ...values, email }));

  return (
    <View style={formStyles.form}>
      <AppText color="textSecondary">{t('auth.reset.codeSent', { email })}</AppText>
      <FormTextField
        control={control}
        name="code"
        label={t('auth.reset.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.reset.newPassword')}
        isNewPassword
        onSubmitEditing={() => submitForm()}
      />
      <View style={formStyles.actions}>
        <ErrorText message={reset.errorMessage} />
        <Button label={t('auth.reset.submit')} isLoading={reset.isPending} onPress={submitForm} />
        <TextButton variant="link" label={t('auth.reset.noMail')} onPress={onChangeEmail} />
      </View>
    </View>
  );
}
