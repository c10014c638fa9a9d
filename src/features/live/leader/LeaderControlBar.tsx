import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, layoutStyles, sizes, spacing } from '../../../theme';
import { PagerButtons, type PagerState } from '../../playlists';
import type { JoinedSession } from '../service/liveState';
import { SectionButtons } from './SectionButtons';
import { SessionButtons } from './SessionButtons';

interface LeaderControlBarProps {
  joined: JoinedSession;
  pager: PagerState;
  isSingleRow: boolean;
  onSelectSection: (sectionId: string) => void;
}

export function LeaderControlBar({
  joined,
  pager,
  isSingleRow,
  onSelectSection,
}: LeaderControlBarProps): ReactElement {
  const styles = useStyles();
  const entry = pager.entries[pager.index];
  return (
    <View style={[styles.bar, isSingleRow && styles.row]}>
      <View style={[styles.row, styles.sections, isSingleRow && layoutStyles.fill]}>
        <PagerButtons {...pager}>
          <SectionButtons
            key={entry?.item.id}
            song={entry?.song}
            activeSectionId={joined.session.currentItem.songSectionId}
            onSelect={onSelectSection}
          />
        </PagerButtons>
      </View>
      <View style={[styles.row, isSingleRow ? styles.inlineSession : styles.session]}>
        <SessionButtons joined={joined} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderTopWidth: sizes.borderWidth,
    borderTopColor: colors.text,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  sections: { paddingVertical: spacing.xs },
  inlineSession: { gap: spacing.sm },
  session: { justifyContent: 'space-around' },
}));
