import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, ConfirmDialog, IconButton, useShareText } from '../../components';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { formatInviteCode, useActiveBand } from '../bands';
import { useMembersService } from './contexts';
import type { Invite } from './membersService';

const MS_PER_DAY = 86_400_000;

export function InviteCard({ invite }: { invite: Invite }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const band = useActiveBand();
  const members = useMembersService();
  const shareText = useShareText();
  const [isConfirming, setIsConfirming] = useState(false);
  const code = formatInviteCode(invite.code);
  const remainingMs = Date.parse(invite.expiresAt) - Date.now();
  const remainingDays = Math.max(1, Math.round(remainingMs / MS_PER_DAY));

  return (
    <View style={styles.card}>
      <View style={styles.codeRow}>
        <AppText testID="inviteCode" variant="button" selectable style={styles.code}>
          {code}
        </AppText>
        <IconButton
          icon={Share}
          label={t('bandAdmin.invites.share')}
          onPress={() => shareText(t('bandAdmin.invites.shareMessage', { band: band.name, code }))}
        />
        <IconButton
          icon={X}
          color="textSecondary"
          label={t('bandAdmin.invites.revoke')}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <AppText variant="caption" color="textSecondary">
        {t('bandAdmin.invites.summary', {
          role: t(`bands.roles.${invite.role}`),
          count: remainingDays,
        })}
      </AppText>
      <ConfirmDialog
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('bandAdmin.invites.revokeTitle')}
        message={t('bandAdmin.invites.revokeMessage', { code })}
        confirmLabel={t('bandAdmin.invites.revokeConfirm')}
        isDestructive
        onConfirm={() => members.revokeInvite(invite)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    paddingBottom: spacing.lg,
    borderRadius: sizes.radius,
    backgroundColor: colors.surface,
  },
  codeRow: { flexDirection: 'row', alignItems: 'center' },
  code: { flex: 1, fontSize: 23, lineHeight: 30, letterSpacing: 2.5 },
}));
