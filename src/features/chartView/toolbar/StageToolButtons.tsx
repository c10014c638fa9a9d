import { memo, type ReactElement } from 'react';

import type { Song } from '../../../api';
import { MetronomeButton } from '../../metronome';
import { TimersButton } from '../../timers';

/** Memoized, because a key tap renders the rest of the toolbar. */
export const StageToolButtons = memo(function StageToolButtons({
  song,
}: {
  song: Song;
}): ReactElement {
  return (
    <>
      <MetronomeButton song={song} />
      <TimersButton />
    </>
  );
});
