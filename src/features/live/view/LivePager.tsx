import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Playlist } from '../../../api';
import { layoutStyles } from '../../../theme';
import { useUser } from '../../auth';
import { PedalActions } from '../../footController';
import { PagerControlBar, type PagerState, PlaylistPager } from '../../playlists';
import { useIsLeading } from '../contexts';
import { LeaderControlBar } from '../leader/LeaderControlBar';
import { SaveKeyBanner } from '../leader/SaveKeyBanner';
import type { JoinedSession } from '../service/liveState';
import { FollowerBanner } from './FollowerBanner';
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
  const isFollower = useUser(user => user.id) !== session.leaderId;
  const isLeading = useIsLeading();
  const paging = useLivePaging(joined, playlist);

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
        {!isCompact && entry?.song && (
          <SongHeading item={entry.item} song={entry.song} pager={pager} />
        )}
      </>
    );
  }

  function renderControlBar(pager: PagerState): ReactElement | null {
    if (session.state === 'ended') return <PagerControlBar {...pager} />;
    if (!isLeading) return null;
    const entry = pager.entries[pager.index];
    return (
      <>
        {entry?.song && <SaveKeyBanner playlist={playlist} item={entry.item} song={entry.song} />}
        <PedalActions
          nextSection={() => paging.selectAdjacentSection(1)}
          previousSection={() => paging.selectAdjacentSection(-1)}
        />
        <LeaderControlBar
          joined={joined}
          pager={pager}
          isSingleRow={isSingleRow}
          onSelectSection={paging.selectSection}
        />
      </>
    );
  }

  return (
    <PlaylistPager
      playlist={playlist}
      songs={joined.content?.songs}
      itemId={paging.itemId}
      focus={paging.focus}
      chartHeaderVariant={isCompact ? 'keys' : 'none'}
      onItemChange={paging.selectItem}
      renderHeader={renderHeader}
      renderControlBar={renderControlBar}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
