import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type SheetProps, TextPromptSheet } from '../../components';
import { createHostSchema } from './hostSchema';
import { useMixerService } from './MixerContext';

export function AddressSheet(sheetProps: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { selection, store, searchMixers } = useMixerService();
  return (
    <TextPromptSheet
      {...sheetProps}
      title={t('mixer.address.title')}
      field={{ label: t('mixer.address.label'), inputMode: 'decimal', autoCorrect: false }}
      schema={createHostSchema(t('mixer.address.invalid'))}
      initialText={store.getState().search?.host ?? selection.getState().mixer?.host}
      submitLabel={t('mixer.address.connect')}
      onSubmit={searchMixers}
    />
  );
}
