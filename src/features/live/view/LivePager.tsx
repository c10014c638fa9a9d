import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Playlist } from '../../../api';
import { layoutStyles } from '../../../theme';
import { useUser } from '../../auth';
import { type PagerState, PlaylistPager } from '../../playlists';
import { useIsLeading } from '../contexts';
import { useRejectedEditToast } from '../leader/useRejectedEditToast';
import type { JoinedSession } from '../service/liveState';
import { FollowerBanner } from './FollowerBanner';
import { LiveFooter } from './LiveFooter';
import { LiveHeader } from './LiveHeader';
import { SongHeading } from './SongHeading';
import { useLivePaging } from './useLivePaging';

interface LivePagerProps {
  joined: JoinedSession;
  playlist: Playlist;
  onMinimize: () => void;
}

// In a lower window the song's title moves into the header, and wide bars share a row.
const MIN_REGULAR_WINDOW_HEIGHT = 640;
const MIN_SINGLE_ROW_WINDOW_WIDTH = 560;

export function LivePager({ joined, playlist, onMinimize }: LivePagerProps): ReactElement {
  const { session } = joined;
  const { width, height } = useWindowDimensions();
  const isCompact = height < MIN_REGULAR_WINDOW_HEIGHT;
  const isSingleRow = isCompact && width >= MIN_SINGLE_ROW_WINDOW_WIDTH;
  const isLeading = useIsLeading();
  const isSessionLeader = useUser(user => user.id === session.leaderId);
  const isFollower = session.state === 'live' ? !isLeading : !isSessionLeader;
  const paging = useLivePaging(joined, playlist);
  useRejectedEditToast(playlist.id);

  function renderHeader(pager: PagerState): ReactElement {
    const entry = pager.entries[pager.index];
    return (
      <>
        <View style={isSingleRow && styles.row}>
          <View style={isSingleRow && layoutStyles.fill}>
            <LiveHeader
              session={session}
              playlist={playlist}
              pager={pager}
              widthPt={isSingleRow && isFollower ? width / 2 : width}
              showsSongTitle={isCompact}
              onMinimize={onMinimize}
            />
          </View>
          {isFollower && (
            <View style={isSingleRow && layoutStyles.fill}>
              <FollowerBanner session={session} paging={paging} />
            </View>
          )}
        </View>
        {!isCompact && entry?.song && <SongHeading song={entry.song} pager={pager} />}
      </>
    );
  }

  return (
    <PlaylistPager
      playlist={playlist}
      songs={joined.content?.songs}
      itemId={paging.itemId}
      focus={paging.focus}
      hasChartHeaders={false}
      onItemChange={paging.selectItem}
      renderHeader={renderHeader}
      renderControlBar={pager => (
        <LiveFooter
          joined={joined}
          playlist={playlist}
          pager={pager}
          paging={paging}
          isSingleRow={isSingleRow}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
