import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScrollView, Screen, ScreenHeader, ScreenTitle } from '../components';
import { SignUpForm } from '../features/auth';
import type { ScreenProps } from './routes';

export function SignUpScreen({ navigation, route }: ScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader label={t('auth.signInLabel')} onBack={navigation.goBack} />
      <FormScrollView>
        <ScreenTitle title={t('auth.signUpTitle')} subtitle={t('auth.signUpSubtitle')} />
        <SignUpForm initialEmail={route.params.email} />
      </FormScrollView>
    </Screen>
  );
}
