import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Button, ErrorText, useAsyncAction } from '../../components';
import { useAuthService } from './contexts';
import { EmailField } from './EmailField';
import { formStyles } from './formStyles';
import { PasswordField } from './PasswordField';
import { createEmailSchema } from './schemas';

interface SignInFormProps {
  onCreateAccount: (email: string) => void;
}

export function SignInForm({ onCreateAccount }: SignInFormProps): ReactElement {
  const { t } = useTranslation();
  const signIn = useAsyncAction(useAuthService().signIn);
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
