import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, useAsyncAction } from '../components';
import { translateError } from '../i18n';

interface StartFailureScreenProps {
  error: unknown;
  onRetry: () => Promise<void>;
}

export function StartFailureScreen({ error, onRetry }: StartFailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const retry = useAsyncAction(onRetry);
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        title={t('auth.startFailed')}
        message={translateError(t, error)}
      >
        <Button label={t('common.tryAgain')} isLoading={retry.isPending} onPress={retry.execute} />
      </EmptyState>
    </Screen>
  );
}
