import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, ErrorText, useAsyncAction } from '../../../components';
import { spacing } from '../../../theme';
import { useLiveService } from '../contexts';
import type { BandSession } from '../join/useBandSession';
import { EndSessionButton } from '../leader/EndSessionButton';

interface RunningSessionNoticeProps {
  session: BandSession;
  onOpenSession: () => void;
}

/** Replaces the start form while the band has a session. */
export function RunningSessionNotice({
  session,
  onOpenSession,
}: RunningSessionNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { endSession } = useLiveService();
  const join = useAsyncAction(() => session.join().then(onOpenSession));

  return (
    <View style={styles.notice}>
      <AppText variant="itemTitle">{session.description}</AppText>
      <AppText color="textSecondary">{t('live.running.message')}</AppText>
      <ErrorText message={join.errorMessage} />
      <Button label={session.actionLabel} isLoading={join.isPending} onPress={join.execute} />
      {session.isLeader && <EndSessionButton onConfirm={() => session.join().then(endSession)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md },
});
