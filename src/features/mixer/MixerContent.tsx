import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useStore } from 'zustand';

import { Button, EmptyState, ErrorText, useAsyncAction } from '../../components';
import { useMixerService } from './MixerContext';
import { MixView } from './MixView';
import { SearchResults } from './SearchResults';
import { UnreachableState } from './UnreachableState';

export function MixerContent({ onEnterAddress }: { onEnterAddress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { isAccessDenied, search, mix } = useStore(useMixerService().store);
  const openSettings = useAsyncAction(() => Linking.openSettings());

  if (isAccessDenied) {
    return (
      <EmptyState
        icon={Lock}
        title={t('mixer.accessDenied')}
        message={t('errors.local_access_denied')}
      >
        <Button label={t('mixer.openSettings')} onPress={openSettings.execute} />
        <ErrorText message={openSettings.errorMessage} />
      </EmptyState>
    );
  }
  if (search?.mixers?.length === 0) {
    const reason = search.host === null ? 'notFound' : 'notResponding';
    return <UnreachableState reason={reason} onEnterAddress={onEnterAddress} />;
  }
  if (search) {
    return <SearchResults mixers={search.mixers} onEnterAddress={onEnterAddress} />;
  }
  if (mix?.status === 'notResponding' && mix.channels.length === 0) {
    return <UnreachableState reason="notResponding" onEnterAddress={onEnterAddress} />;
  }
  return <MixView mix={mix} />;
}
