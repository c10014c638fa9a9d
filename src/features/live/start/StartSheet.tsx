import Radio from 'lucide-react-native/icons/radio';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isConnectionError, type Playlist } from '../../../api';
import {
  BottomSheet,
  Button,
  ErrorText,
  type SheetProps,
  useAsyncAction,
  useValueWhileOpen,
} from '../../../components';
import { useSyncError } from '../../syncStatus';
import { useLiveService } from '../contexts';
import { useBandSession } from '../join/useBandSession';
import type { LiveMode } from '../service/liveState';
import { RunningSessionNotice } from './RunningSessionNotice';
import { StartFields } from './StartFields';

interface StartSheetProps extends SheetProps {
  playlist: Playlist;
  onOpenSession: () => void;
}

export function StartSheet({
  playlist,
  onOpenSession,
  isOpen,
  onClose,
}: StartSheetProps): ReactElement {
  const { t } = useTranslation();
  const live = useLiveService();
  const isOffline = isConnectionError(useSyncError());
  const [selectedMode, setSelectedMode] = useState<LiveMode | null>(null);
  const [plannedEnd, setPlannedEnd] = useState<string | null>(null);
  const mode = selectedMode ?? (isOffline ? 'local' : 'internet');

  function openSession(): void {
    onClose();
    onOpenSession();
  }

  const { execute, isPending, errorMessage, clearError } = useAsyncAction(async () => {
    await live.startSession({ playlist, mode, plannedEnd });
    openSession();
  });
  const bandSession = useBandSession();
  // Offline, another leader's internet session can be neither joined nor ended.
  const isUnreachable = isOffline && bandSession?.mode === 'internet' && !bandSession.isLeader;
  // The session that this sheet is starting must not appear in it as a second one.
  const runningSession = useValueWhileOpen(
    isOpen && !isPending,
    isUnreachable ? null : bandSession,
  );

  useEffect(() => {
    if (!isOpen) return;
    setSelectedMode(null);
    setPlannedEnd(null);
  }, [isOpen]);
  const hasRunningSession = runningSession !== null;
  useEffect(clearError, [clearError, isOpen, hasRunningSession]);

  const footer = (
    <>
      <ErrorText message={errorMessage} />
      <Button icon={Radio} label={t('live.start.action')} isLoading={isPending} onPress={execute} />
    </>
  );

  return (
    <BottomSheet
      title={t(runningSession ? 'live.running.title' : 'live.start.title')}
      footer={!runningSession && footer}
      isOpen={isOpen}
      onClose={onClose}
    >
      {runningSession ? (
        <RunningSessionNotice session={runningSession} onOpenSession={openSession} />
      ) : (
        <StartFields
          mode={mode}
          isOffline={isOffline}
          plannedEnd={plannedEnd}
          onModeChange={setSelectedMode}
          onPlannedEndChange={setPlannedEnd}
        />
      )}
    </BottomSheet>
  );
}
