import type { ReactElement } from 'react';

import { PedalActions, usePedalDisconnectToast } from '../footController';
import { useMetronomeService } from '../metronome';

interface ChartPedalActionsProps {
  onScroll: (direction: 1 | -1) => void;
}

/** The pedal actions of the visible chart. */
export function ChartPedalActions({ onScroll }: ChartPedalActionsProps): ReactElement {
  const { togglePlayback } = useMetronomeService();
  usePedalDisconnectToast();
  return (
    <PedalActions
      scrollDown={() => onScroll(1)}
      scrollUp={() => onScroll(-1)}
      toggleMetronome={togglePlayback}
    />
  );
}
