import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Playlist } from '../../../api';
import { AppText, IconButton } from '../../../components';
import type { LiveSession } from '../../../realtime';
import { createThemedStyles, layoutStyles, sizes } from '../../../theme';
import { MixerButton } from '../../mixer';
import { ItemNotesButton, type PagerState } from '../../playlists';
import { useIsLeading, useLiveService } from '../contexts';
import { extendPlannedEnd, EXTENSION_MINUTES } from '../endTime/plannedEnd';
import { useEndWarning } from '../endTime/useEndWarning';
import { AddSongsButton } from '../leader/AddSongsButton';
import { BarButton } from '../leader/BarButton';
import { SessionStatus } from './SessionStatus';
import { SongListButton } from './SongListButton';

interface LiveHeaderProps {
  session: LiveSession;
  playlist: Playlist;
  pager: PagerState;
  showsSongTitle: boolean;
  onMinimize: () => void;
}

// The window width that the warning and the two permanent buttons need.
const WARNING_HEADER_WIDTH_PT = 270;

/** The header itself becomes the warning banner, so the warning neither moves nor covers the chart. */
export function LiveHeader({
  session,
  playlist,
  pager,
  showsSongTitle,
  onMinimize,
}: LiveHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { updateSession } = useLiveService();
  const isLeading = useIsLeading();
  const warning = useEndWarning(session);
  const { plannedEnd } = session;
  const entry = pager.entries[pager.index];
  const hasWarning = warning !== null;
  const color = hasWarning ? 'background' : 'text';
  const position = t('playlists.pager.position', {
    position: pager.index + 1,
    total: pager.entries.length,
  });
  const canExtend = hasWarning && isLeading && plannedEnd !== null;
  // The notes and mixer buttons are shown only where they do not truncate the warning.
  const optionalButtonCount = hasWarning
    ? Math.floor((width - WARNING_HEADER_WIDTH_PT) / sizes.touchTarget) - Number(canExtend)
    : Infinity;
  const message = warning ?? (showsSongTitle ? entry?.song?.title : undefined);

  return (
    <View style={[styles.header, hasWarning && styles.warning]}>
      <IconButton
        icon={ChevronDown}
        color={color}
        label={t('live.minimize')}
        onPress={onMinimize}
      />
      <View style={layoutStyles.fill}>
        <SessionStatus
          detail={showsSongTitle ? position : entry?.section.name}
          color={hasWarning ? color : undefined}
        />
        {message !== undefined && (
          <AppText
            role={hasWarning ? 'alert' : undefined}
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {message}
          </AppText>
        )}
      </View>
      {canExtend && (
        <BarButton
          text={t('live.endTime.extend', { minutes: EXTENSION_MINUTES })}
          color={color}
          onPress={() => updateSession({ plannedEnd: extendPlannedEnd(plannedEnd, Date.now()) })}
        />
      )}
      {optionalButtonCount >= 2 && <MixerButton color={color} />}
      {optionalButtonCount >= 1 && entry?.song && (
        <ItemNotesButton item={entry.item} song={entry.song} color={color} />
      )}
      <SongListButton
        playlist={playlist}
        pager={pager}
        color={color}
        footer={
          isLeading && entry && <AddSongsButton playlist={playlist} currentItem={entry.item} />
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 10, paddingVertical: 2 },
  warning: { backgroundColor: colors.text },
}));
