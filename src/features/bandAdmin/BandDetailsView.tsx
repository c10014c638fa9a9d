import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import {
  AppText,
  Banner,
  Button,
  EmptyState,
  SectionLabel,
  Skeleton,
  useAsyncAction,
} from '../../components';
import { sizes, spacing } from '../../theme';
import { useActiveBand } from '../bands';
import { BandExitButtons } from './BandExitButtons';
import { useMembersService } from './contexts';
import { InviteCard } from './InviteCard';
import { MemberRow } from './MemberRow';
import { NewInviteButton } from './NewInviteButton';

export function BandDetailsView(): ReactElement {
  const { t } = useTranslation();
  const band = useActiveBand();
  const service = useMembersService();
  const details = useStore(service.store, state => state[band.id]);
  const { execute, errorMessage } = useAsyncAction(() => service.loadDetails(band.id));
  const loadDetails = useEffectEvent(execute);

  // A member can join, and the user's role can change, while the screen is open.
  useEffect(() => void loadDetails(), [band.memberCount, band.role]);

  if (!details && errorMessage) {
    return (
      <EmptyState icon={CloudOff} title={t('bandAdmin.loadFailed')} message={errorMessage}>
        <Button label={t('common.tryAgain')} onPress={execute} />
      </EmptyState>
    );
  }
  if (!details) {
    return <Skeleton rowCount={band.memberCount} />;
  }
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {errorMessage && (
        <Banner message={errorMessage} action={{ label: t('common.tryAgain'), onPress: execute }} />
      )}
      <SectionLabel>{t('bandAdmin.members', { total: details.members.length })}</SectionLabel>
      {details.members.map(member => (
        <MemberRow key={member.userId} member={member} />
      ))}
      {band.role === 'admin' && (
        <>
          <SectionLabel>{t('bandAdmin.invites.title')}</SectionLabel>
          <View style={styles.invites}>
            {details.invites.length === 0 && (
              <AppText color="textSecondary">{t('bandAdmin.invites.empty')}</AppText>
            )}
            {details.invites.map(invite => (
              <InviteCard key={invite.code} invite={invite} />
            ))}
            <NewInviteButton />
          </View>
        </>
      )}
      <BandExitButtons />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  invites: { gap: spacing.md, paddingTop: spacing.md, paddingHorizontal: sizes.screenMargin },
});
