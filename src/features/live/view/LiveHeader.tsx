import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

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
  widthPt: number;
  showsSongTitle: boolean;
  onMinimize: () => void;
}

// The widths that the text and the two permanent buttons need.
const MIN_WIDTH_PT = 220;
const MIN_WARNING_WIDTH_PT = 270;
const MIN_PADDED_WIDTH_PT = 360;

/** The header itself becomes the warning banner, so the warning neither moves nor covers the chart. */
export function LiveHeader({
  session,
  playlist,
  pager,
  widthPt,
  showsSongTitle,
  onMinimize,
}: LiveHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { updateSession } = useLiveService();
  const isLeading = useIsLeading();
  const warning = useEndWarning(session);
  const { plannedEnd } = session;
  const entry = pager.entries[pager.index];
  const hasWarning = warning !== null;
  const color = hasWarning ? 'background' : 'text';
  const position = `${pager.index + 1}/${pager.entries.length}`;
  const canExtend = hasWarning && isLeading && plannedEnd !== null;
  const spareWidthPt = widthPt - (hasWarning ? MIN_WARNING_WIDTH_PT : MIN_WIDTH_PT);
  const optionalButtonCount = Math.floor(spareWidthPt / sizes.touchTarget) - Number(canExtend);
  const message = warning ?? (showsSongTitle ? entry?.song?.title : undefined);

  return (
    <View
      style={[
        styles.header,
        widthPt >= MIN_PADDED_WIDTH_PT && styles.padded,
        hasWarning && styles.warning,
      ]}
    >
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
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: 2 },
  padded: { paddingHorizontal: 10 },
  warning: { backgroundColor: colors.text },
}));
