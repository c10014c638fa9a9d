import Wifi from 'lucide-react-native/icons/wifi';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { IconButton, TextPromptSheet } from '../../../components';
import { fonts, spacing } from '../../../theme';
import { useActiveBand } from '../../bands';
import { useIsLeading, useLiveService, useLiveState } from '../contexts';

/** Joins a local session on a network that blocks mDNS. */
export function JoinByAddressButton({
  onOpenSession,
}: {
  onOpenSession: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { enableDiscovery, joinLocalSession } = useLiveService();
  const band = useActiveBand();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasLocalSession = useLiveState(state => state.localSessions.length > 0);

  // The banner of a session that is found meanwhile joins it without an address.
  useEffect(() => {
    if (hasLocalSession) setIsSheetOpen(false);
  }, [hasLocalSession]);

  if (useIsLeading()) return null;

  function openSheet(): void {
    enableDiscovery();
    setIsSheetOpen(true);
  }

  return (
    <>
      <IconButton
        icon={Wifi}
        label={t('live.address.joinTitle')}
        onPress={openSheet}
        style={styles.button}
      />
      <TextPromptSheet
        title={t('live.address.joinTitle')}
        field={{
          label: t('live.address.label'),
          hint: t('live.address.hint'),
          placeholder: '192.168.1.20',
          keyboardType: 'numbers-and-punctuation',
          autoCapitalize: 'none',
          autoCorrect: false,
          style: styles.address,
        }}
        schema={z.string().trim().min(1, t('errors.local_address_invalid'))}
        submitLabel={t('live.banner.join')}
        onSubmit={address => joinLocalSession(band.id, address).then(onOpenSession)}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -spacing.md },
  address: { fontFamily: fonts.mono, fontSize: 20 },
});
