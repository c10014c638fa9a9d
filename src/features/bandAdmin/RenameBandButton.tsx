import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createNameSchema } from '../../api';
import { IconButton, TextPromptSheet } from '../../components';
import { useActiveBand, useBandsService } from '../bands';

export function RenameBandButton(): ReactElement {
  const { t } = useTranslation();
  const band = useActiveBand();
  const bands = useBandsService();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Pencil} label={t('bandAdmin.rename')} onPress={() => setIsOpen(true)} />
      <TextPromptSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('bandAdmin.rename')}
        field={{ label: t('bands.bandName'), autoCapitalize: 'words' }}
        schema={createNameSchema(t)}
        initialText={band.name}
        submitLabel={t('common.save')}
        onSubmit={name => bands.renameBand(band.id, name)}
      />
    </>
  );
}
