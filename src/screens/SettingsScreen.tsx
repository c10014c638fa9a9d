import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SettingsLinkRow } from '../components';
import { useUser } from '../features/auth';
import { useActiveBand } from '../features/bands';
import { useDownloadCount } from '../features/downloads';
import { FootControllerSettingsRow } from '../features/footController';
import { MixerSettingsRow } from '../features/mixer';
import { SignOutButton } from '../features/pendingChanges';
import { DisplaySettings } from '../features/settings';
import { sizes, spacing } from '../theme';
import { TabScreenLayout } from './TabScreenLayout';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const band = useActiveBand();
  const displayName = useUser(user => user.displayName);
  const downloadCount = useDownloadCount();

  return (
    <TabScreenLayout title={t('settings.title')}>
      <ScrollView contentContainerStyle={styles.content}>
        <View>
          <SettingsLinkRow
            label={t('settings.account')}
            value={displayName}
            onPress={() => navigation.navigate('Account')}
          />
          <SettingsLinkRow
            label={t('settings.band')}
            value={band.name}
            detail={t(`bands.roles.${band.role}`)}
            onPress={() => navigation.navigate('BandAdmin')}
          />
        </View>
        <DisplaySettings />
        <View>
          <FootControllerSettingsRow onPress={() => navigation.navigate('FootController')} />
          <MixerSettingsRow onPress={() => navigation.navigate('Mixer')} />
          <SettingsLinkRow
            label={t('downloads.settingsLabel')}
            value={t('downloads.title')}
            detail={String(downloadCount)}
            onPress={() => navigation.navigate('Downloads')}
          />
        </View>
        <SignOutButton variant="outlined" />
      </ScrollView>
    </TabScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: sizes.screenMargin, paddingTop: spacing.xs },
});
