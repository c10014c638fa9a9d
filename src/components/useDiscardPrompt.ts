import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface DiscardPrompt {
  isOpen: boolean;
  cancelLeaving: () => void;
  confirmLeaving: () => void;
  /** Lets later navigation through, for when the changes are saved. */
  disablePrompt: () => void;
}

/** Holds back every way of leaving the screen: its button, Android's back and the iOS swipe. */
export function useDiscardPrompt(hasChanges: boolean): DiscardPrompt {
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isDisabledRef.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  return {
    isOpen: pendingAction !== null,
    cancelLeaving: () => setPendingAction(null),
    confirmLeaving: () => {
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    disablePrompt: () => {
      isDisabledRef.current = true;
    },
  };
}
