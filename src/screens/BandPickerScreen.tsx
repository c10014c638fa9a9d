import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, EmptyState, Screen, ScreenTitle } from '../components';
import {
  BandList,
  CreateBandSheet,
  JoinBandSheet,
  useBands,
  useBandsService,
} from '../features/bands';
import { SignOutButton, SyncBanner } from '../features/pendingChanges';
import { DeleteAccountButton } from '../features/settings';
import { SyncPlaceholder } from '../features/syncStatus';
import { sizes, spacing } from '../theme';

export function BandPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const bands = useBands();
  const { selectBand } = useBandsService();
  const [openSheet, setOpenSheet] = useState<'create' | 'join' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const actions = (
    <>
      <Button label={t('bands.createBand')} onPress={() => setOpenSheet('create')} />
      <Button
        variant="outlined"
        label={t('bands.joinWithCode')}
        onPress={() => setOpenSheet('join')}
      />
    </>
  );

  return (
    <Screen>
      {bands !== null && <SyncBanner />}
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
              <View style={styles.actions}>{actions}</View>
            </>
          )}
        </View>
      )}
      <View style={styles.accountActions}>
        <SignOutButton variant="link" />
        {bands?.length === 0 && <DeleteAccountButton />}
      </View>
      <CreateBandSheet isOpen={openSheet === 'create'} onClose={closeSheet} />
      <JoinBandSheet isOpen={openSheet === 'join'} onClose={closeSheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, paddingTop: spacing.xxxl },
  actions: { gap: spacing.md, paddingHorizontal: sizes.screenMargin },
  accountActions: { flexDirection: 'row', justifyContent: 'space-evenly' },
});
