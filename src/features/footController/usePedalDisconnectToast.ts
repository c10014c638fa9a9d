import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components';
import { useFootControllerService } from './contexts';

/** Tells the user of the focused screen why the pedal has stopped working. */
export function usePedalDisconnectToast(): void {
  const { t } = useTranslation();
  const { connectionStore } = useFootControllerService();

  useFocusEffect(
    useCallback(
      () =>
        connectionStore.subscribe((_state, previousState) => {
          if (previousState === 'connected') showToast(t('footController.disconnectedToast'));
        }),
      [connectionStore, t],
    ),
  );
}
