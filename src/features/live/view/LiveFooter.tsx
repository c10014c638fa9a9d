import type { ReactElement } from 'react';

import type { Playlist } from '../../../api';
import { PedalActions } from '../../footController';
import { PagerControlBar, type PagerState } from '../../playlists';
import { useIsLeading } from '../contexts';
import { LeaderControlBar } from '../leader/LeaderControlBar';
import { SaveKeyBanner } from '../leader/SaveKeyBanner';
import type { JoinedSession } from '../service/liveState';
import { KeyNoticeBar } from './KeyNoticeBar';
import type { LivePaging } from './useLivePaging';

interface LiveFooterProps {
  joined: JoinedSession;
  playlist: Playlist;
  pager: PagerState;
  paging: LivePaging;
  isSingleRow: boolean;
}

/** The bars between the chart and the toolbar. */
export function LiveFooter({
  joined,
  playlist,
  pager,
  paging,
  isSingleRow,
}: LiveFooterProps): ReactElement {
  const isLeading = useIsLeading();
  const entry = pager.entries[pager.index];
  return (
    <>
      {entry?.song && <KeyNoticeBar item={entry.item} song={entry.song} />}
      {joined.session.state === 'ended' && <PagerControlBar {...pager} />}
      {isLeading && (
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
      )}
    </>
  );
}
