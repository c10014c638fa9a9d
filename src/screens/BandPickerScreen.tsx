import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, EmptyState, Screen, ScreenTitle, TextButton } from '../components';
import { useAccountService } from '../features/auth';
import { BandList, CreateBandSheet, useBands, useBandsService } from '../features/bands';
import { SyncPlaceholder } from '../features/syncStatus';
import { layoutStyles, spacing } from '../theme';

export function BandPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const bands = useBands();
  const { selectBand } = useBandsService();
  const { signOut } = useAccountService();
  const [isCreating, setIsCreating] = useState(false);
  const actions = <Button label={t('bands.createBand')} onPress={() => setIsCreating(true)} />;

  return (
    <Screen>
      {bands?.length === 0 ? (
        <EmptyState icon={Users} title={t('bands.emptyTitle')} message={t('bands.emptyMessage')}>
          {actions}
        </EmptyState>
      ) : (
        <View style={styles.picker}>
          <ScreenTitle title={t('bands.pickerTitle')} />
          {bands === null ? (
            <SyncPlaceholder failureTitle={t('bands.loadFailed')} />
          ) : (
            <>
              <ScrollView>
                <BandList onSelect={selectBand} />
              </ScrollView>
              <View style={layoutStyles.screenPadding}>{actions}</View>
            </>
          )}
        </View>
      )}
      <TextButton variant="link" label={t('auth.signOut')} onPress={signOut} />
      <CreateBandSheet isOpen={isCreating} onClose={() => setIsCreating(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, paddingTop: spacing.xxxl },
});
