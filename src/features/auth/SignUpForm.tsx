import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { createNameSchema } from '../../api';
import { Button, ErrorText, FormTextField, useAsyncAction } from '../../components';
import { useLanguage } from '../../i18n';
import { useAuthService } from './contexts';
import { EmailField } from './EmailField';
import { formStyles } from './formStyles';
import { PasswordField } from './PasswordField';
import { createEmailSchema, createNewPasswordSchema } from './schemas';

export function SignUpForm({ initialEmail }: { initialEmail: string }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const signUp = useAsyncAction(useAuthService().signUp);
  const schema = z.object({
    displayName: createNameSchema(t, t('auth.displayNameRequired')),
    email: createEmailSchema(t),
    password: createNewPasswordSchema(t),
  });
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { displayName: '', email: initialEmail, password: '' },
  });
  const submitForm = handleSubmit(values => signUp.execute({ ...values, language }));

  return (
    <View style={formStyles.form}>
      <FormTextField
        control={control}
        name="displayName"
        label={t('auth.displayName')}
        hint={t('auth.displayNameHint')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        isNewPassword
        onSubmitEditing={() => submitForm()}
      />
      <View style={formStyles.actions}>
        <ErrorText message={signUp.errorMessage} />
        <Button label={t('auth.createAccount')} isLoading={signUp.isPending} onPress={submitForm} />
      </View>
    </View>
  );
}
