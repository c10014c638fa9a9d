import Hourglass from 'lucide-react-native/icons/hourglass';
import Radio from 'lucide-react-native/icons/radio';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Banner, Spinner, useAsyncAction, useErrorToast } from '../../../components';
import { useBandSession } from './useBandSession';

interface LiveBannerProps {
  onOpenSession: () => void;
  isSingleLine?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Announces the active band's session, if it has one. */
export function LiveBanner({
  onOpenSession,
  isSingleLine,
  style,
}: LiveBannerProps): ReactElement | null {
  const session = useBandSession();
  const showError = useErrorToast();
  const { execute, isPending } = useAsyncAction(() =>
    session?.join().then(onOpenSession, showError),
  );
  if (!session) return null;

  return (
    <View style={style}>
      {session.warning !== null && (
        <Banner tone="inverse" icon={Hourglass} message={session.warning} />
      )}
      <Banner
        isSingleLine={isSingleLine}
        tone="accent"
        icon={session.mode === 'local' ? Wifi : Radio}
        message={session.description}
        action={isPending ? undefined : { label: session.actionLabel, onPress: execute }}
        trailing={isPending && <Spinner color="background" />}
      />
    </View>
  );
}
