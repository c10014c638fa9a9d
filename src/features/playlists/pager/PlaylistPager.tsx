import CircleOff from 'lucide-react-native/icons/circle-off';
import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../../components';
import type { SectionFocus } from '../../chartView';
import { PedalActions } from '../../footController';
import { ItemChart } from './ItemChart';
import { ItemToolbar } from './ItemToolbar';
import { SwipePager } from './SwipePager';
import { type PagerOptions, type PagerState, usePagerState } from './usePagerState';

interface PlaylistPagerProps extends PagerOptions {
  renderHeader: (state: PagerState) => ReactNode;
  /** Renders the bar between the chart and the toolbar. */
  renderControlBar: (state: PagerState) => ReactNode;
  /** Whether each chart starts with its song's title and details. */
  hasChartHeaders?: boolean;
  focus?: SectionFocus & { itemId: string };
}

/** The charts of a playlist, one to a page. The owner holds the current `itemId`. */
export function PlaylistPager({
  renderHeader,
  renderControlBar,
  hasChartHeaders = true,
  focus,
  ...options
}: PlaylistPagerProps): ReactElement {
  const { t } = useTranslation();
  const state = usePagerState(options);
  const entry = state.entries[state.index];

  if (!entry) {
    return (
      <Screen isFullWidth>
        {renderHeader(state)}
        <EmptyState
          icon={ListMusic}
          title={t('playlists.noSongs')}
          message={t('songs.emptyMemberMessage')}
        />
      </Screen>
    );
  }

  const pages = state.entries.map(({ item, song }) =>
    song ? (
      <ItemChart
        key={item.id}
        item={item}
        song={song}
        hasHeader={hasChartHeaders}
        focus={item.id === focus?.itemId ? focus : undefined}
        isVisible={item === entry.item}
      />
    ) : (
      <EmptyState
        key={item.id}
        icon={CircleOff}
        title={t('playlists.deletedSong.title')}
        message={t('playlists.deletedSong.message')}
      />
    ),
  );

  return (
    <Screen isFullWidth hasBottomInset={!entry.song}>
      {renderHeader(state)}
      <PedalActions
        nextSong={() => state.selectIndex(state.index + 1)}
        previousSong={() => state.selectIndex(state.index - 1)}
      />
      <SwipePager pages={pages} index={state.index} onIndexChange={state.selectIndex} />
      {renderControlBar(state)}
      {entry.song && <ItemToolbar item={entry.item} song={entry.song} />}
    </Screen>
  );
}
