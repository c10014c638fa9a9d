import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, ListRow, type SheetProps, useValueWhileOpen } from '../../components';
import { useLanguage } from '../../i18n';
import { getNewSectionNames } from './sectionNames';

interface SectionSheetProps extends SheetProps {
  body: string;
  onSelect: (sectionName: string) => void;
}

export function SectionSheet({ body, isOpen, onClose, onSelect }: SectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const names = getNewSectionNames(useValueWhileOpen(isOpen, body), useLanguage());
  return (
    <BottomSheet title={t('editor.addSection')} layout="rows" isOpen={isOpen} onClose={onClose}>
      {names.map(name => (
        <ListRow
          key={name}
          title={name}
          onPress={() => {
            onClose();
            onSelect(name);
          }}
        />
      ))}
    </BottomSheet>
  );
}
