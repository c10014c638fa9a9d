import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, ErrorText, useAsyncAction } from '../../../components';
import { spacing } from '../../../theme';
import { useLiveService } from '../contexts';
import type { BandSession } from '../join/useBandSession';
import { EndSessionDialog } from '../leader/EndSessionDialog';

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
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const join = useAsyncAction(() => session.join().then(onOpenSession));

  return (
    <View style={styles.notice}>
      <AppText variant="itemTitle">{session.description}</AppText>
      <AppText color="textSecondary">{t('live.running.message')}</AppText>
      <ErrorText message={join.errorMessage} />
      <Button label={session.actionLabel} isLoading={join.isPending} onPress={join.execute} />
      {session.isLeader && (
        <Button
          variant="destructivePlain"
          label={t('live.end.confirm')}
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      <EndSessionDialog
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
        onConfirm={() => session.join().then(endSession)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md },
});
