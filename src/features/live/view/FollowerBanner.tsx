import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Radio from 'lucide-react-native/icons/radio';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Banner, type BannerProps, useErrorToast } from '../../../components';
import type { LiveSession } from '../../../realtime';
import { useUser } from '../../auth';
import { useActiveBand } from '../../bands';
import { useLiveService } from '../contexts';
import { useBandSession } from '../join/useBandSession';
import type { LivePaging } from './useLivePaging';

interface FollowerBannerProps {
  session: LiveSession;
  paging: LivePaging;
}

/** Has the same height in every state, so that a change of state never moves the chart. */
export function FollowerBanner({ session, paging }: FollowerBannerProps): ReactElement {
  const { t } = useTranslation();
  const { takeOver } = useLiveService();
  const isAdmin = useActiveBand().role === 'admin';
  const isDemoted = useUser(user => user.id === session.leaderId);
  const bandSession = useBandSession();
  const showError = useErrorToast();
  const name = session.leaderName || t('bands.roles.leader');

  function getBannerProps(): BannerProps {
    if (paging.isPaused && session.state === 'live') {
      const action = { label: t('live.follower.resume'), onPress: paging.resumeFollowing };
      return { tone: 'error', icon: Pause, message: t('live.follower.paused'), action };
    }
    if (bandSession && !bandSession.isJoined) {
      const action = {
        label: bandSession.actionLabel,
        onPress: () => bandSession.join().catch(showError),
      };
      return { tone: 'accent', icon: Radio, message: bandSession.description, action };
    }
    if (session.state === 'ended') return { icon: Flag, message: t('live.follower.ended') };
    if (isDemoted) return { tone: 'error', icon: UserX, message: t('live.follower.demoted') };
    if (session.canTakeOver) {
      const action = {
        label: t('live.follower.takeOver'),
        onPress: () => takeOver().catch(showError),
      };
      return {
        tone: 'error',
        icon: UserX,
        message: t('live.follower.noLeader'),
        action: isAdmin ? action : undefined,
      };
    }
    const trailing = (
      <AppText
        variant="label"
        color="background"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.section}
      >
        {paging.sectionName}
      </AppText>
    );
    return {
      tone: 'accent',
      icon: Radio,
      message: t('live.follower.following', { name }),
      trailing,
    };
  }

  return <Banner isSingleLine {...getBannerProps()} />;
}

const styles = StyleSheet.create({
  section: { maxWidth: '40%' },
});
