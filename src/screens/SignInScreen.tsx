import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText, Banner, FormScrollView, Logo, Screen, SegmentedControl } from '../components';
import { SignInForm, useAuthService } from '../features/auth';
import { LANGUAGE_NAMES, LANGUAGES, useLanguage } from '../i18n';
import { fonts, spacing } from '../theme';
import type { ScreenProps } from './routes';

const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }));
const MIN_HEIGHT_FOR_LARGE_LOGO = 760;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t, i18n } = useTranslation();
  const language = useLanguage();
  const hasExpired = useStore(useAuthService().store, state => state.hasExpired);
  const logoSize = useWindowDimensions().height >= MIN_HEIGHT_FOR_LARGE_LOGO ? 160 : 56;

  return (
    <Screen>
      {hasExpired && <Banner message={t('errors.not_authenticated')} />}
      <FormScrollView>
        <View style={styles.brand}>
          <Logo size={logoSize} />
          <AppText role="heading" variant="display" style={styles.wordmark}>
            {t('common.appName')}
          </AppText>
          <AppText color="textSecondary" align="center" style={styles.tagline}>
            {t('auth.tagline')}
          </AppText>
        </View>
        <SignInForm
          onCreateAccount={email => navigation.navigate('SignUp', { email })}
          onResetPassword={account => navigation.navigate('ResetPassword', account)}
        />
        <View style={styles.footer}>
          <SegmentedControl
            label={t('auth.language')}
            options={LANGUAGE_OPTIONS}
            value={language}
            onChange={i18n.changeLanguage}
          />
        </View>
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.md },
  wordmark: { marginTop: spacing.md, fontSize: 46, lineHeight: 54 },
  tagline: { fontFamily: fonts.textItalic },
  footer: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end', marginTop: spacing.md },
});
