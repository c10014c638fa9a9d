import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScrollView, Screen, ScreenHeader, ScreenTitle } from '../components';
import { ResetConfirmForm, ResetRequestForm } from '../features/auth';
import type { ScreenProps } from './routes';

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation();
  const [{ email, isCodeSent }, setProgress] = useState({
    email: route.params.email,
    isCodeSent: false,
  });

  return (
    <Screen>
      <ScreenHeader label={t('auth.signInLabel')} onBack={navigation.goBack} />
      <FormScrollView>
        <ScreenTitle title={t('auth.reset.title')} />
        {isCodeSent ? (
          <ResetConfirmForm
            email={email}
            onChangeEmail={() => setProgress({ email, isCodeSent: false })}
          />
        ) : (
          <ResetRequestForm
            initialEmail={email}
            isMigratedAccount={route.params.isMigratedAccount}
            onSent={sentEmail => setProgress({ email: sentEmail, isCodeSent: true })}
          />
        )}
      </FormScrollView>
    </Screen>
  );
}
