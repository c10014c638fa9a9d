import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { useFootControllerService } from './contexts';
import type { PedalAction } from './service/mappings';

type PedalHandlers = Partial<Record<PedalAction, () => void>>;

/** Calls the handler of each pressed pedal while the enclosing screen is focused. */
export function PedalActions(handlers: PedalHandlers): null {
  const { mapper } = useFootControllerService();
  // Presses can arrive together. One runs per render, so each sees the result of the previous one.
  const [pendingActions, setPendingActions] = useState<PedalAction[]>([]);

  useFocusEffect(
    useCallback(
      () => mapper.subscribeToActions(action => setPendingActions(actions => [...actions, action])),
      [mapper],
    ),
  );

  const runAction = useEffectEvent((action: PedalAction) => {
    handlers[action]?.();
    setPendingActions(actions => actions.slice(1));
  });

  useEffect(() => {
    if (pendingActions[0]) runAction(pendingActions[0]);
  }, [pendingActions]);

  return null;
}
