import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { createNameSchema } from '../api';
import {
  AppText,
  Screen,
  ScreenHeader,
  ScreenTitle,
  SettingsLinkRow,
  SettingsRow,
  TextPromptSheet,
} from '../components';
import { useAccountService, useUser } from '../features/auth';
import { DeleteAccountButton } from '../features/settings';
import { sizes } from '../theme';
import type { ScreenProps } from './routes';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useAccountService();
  const { displayName, email } = useUser(user => user);
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <Screen>
      <ScreenHeader label={t('settings.title')} onBack={navigation.goBack} />
      <ScreenTitle title={t('settings.account')} />
      <ScrollView contentContainerStyle={styles.content}>
        <View>
          <SettingsLinkRow
            label={t('settings.name')}
            value={displayName}
            onPress={() => setIsRenaming(true)}
          />
          <SettingsRow label={t('auth.email')}>
            <AppText variant="caption" numberOfLines={1} ellipsizeMode="middle">
              {email}
            </AppText>
          </SettingsRow>
        </View>
        <DeleteAccountButton />
      </ScrollView>
      <TextPromptSheet
        isOpen={isRenaming}
        onClose={() => setIsRenaming(false)}
        title={t('auth.displayName')}
        field={{
          label: t('settings.name'),
          hint: t('auth.displayNameHint'),
          autoCapitalize: 'words',
        }}
        schema={createNameSchema(t, t('auth.displayNameRequired'))}
        initialText={displayName}
        submitLabel={t('common.save')}
        onSubmit={name => updateSettings({ displayName: name })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: sizes.screenMargin },
});
