import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createNameSchema } from '../../api';
import { type SheetProps, TextPromptSheet } from '../../components';
import { useBandsService } from './contexts';

export function CreateBandSheet(sheetProps: SheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextPromptSheet
      {...sheetProps}
      title={t('bands.newBand')}
      field={{ label: t('bands.bandName'), autoCapitalize: 'words' }}
      schema={createNameSchema(t)}
      submitLabel={t('common.create')}
      onSubmit={useBandsService().createBand}
    />
  );
}
