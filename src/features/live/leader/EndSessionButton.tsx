import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { EndSessionDialog } from './EndSessionDialog';

export function EndSessionButton({ onConfirm }: { onConfirm: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="destructivePlain"
        label={t('live.end.confirm')}
        onPress={() => setIsOpen(true)}
      />
      <EndSessionDialog isOpen={isOpen} onClose={() => setIsOpen(false)} onConfirm={onConfirm} />
    </>
  );
}
