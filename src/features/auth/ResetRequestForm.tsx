import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { AppText, Button, ErrorText, TextButton, useAsyncAction } from '../../components';
import { useAuthService } from './contexts';
import { EmailField } from './EmailField';
import { formStyles } from './formStyles';
import { createEmailSchema } from './schemas';

interface ResetRequestFormProps {
  initialEmail: string;
  isMigratedAccount: boolean;
  onSent: (email: string) => void;
}

export function ResetRequestForm({
  initialEmail,
  isMigratedAccount,
  onSent,
}: ResetRequestFormProps): ReactElement {
  const { t } = useTranslation();
  const auth = useAuthService();
  const sendCode = useAsyncAction(async (email: string) => {
    await auth.requestPasswordReset(email);
    onSent(email);
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ email: createEmailSchema(t) })),
    defaultValues: { email: initialEmail },
  });
  const submitForm = handleSubmit(({ email }) => sendCode.execute(email));

  return (
    <View style={formStyles.form}>
      <AppText color="textSecondary">
        {t(isMigratedAccount ? 'auth.reset.migratedIntro' : 'auth.reset.intro')}
      </AppText>
      <EmailField control={control} name="email" onSubmitEditing={() => submitForm()} />
      <View style={formStyles.actions}>
        <ErrorText message={sendCode.errorMessage} />
        <Button
          label={t('auth.reset.sendCode')}
          isLoading={sendCode.isPending}
          onPress={submitForm}
        />
        <TextButton
          variant="link"
          label={t('auth.reset.haveCode')}
          onPress={handleSubmit(({ email }) => onSent(email))}
        />
      </View>
    </View>
  );
}
