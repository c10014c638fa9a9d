import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, type SheetProps } from '../../../components';

export function EndSessionDialog(props: SheetProps & { onConfirm: () => unknown }): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...props}
      isDestructive
      title={t('live.end.title')}
      message={t('live.end.message')}
      confirmLabel={t('live.end.confirm')}
    />
  );
}
