import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DestructiveButton } from '../../components';
import { useAccountService } from '../auth';

export function DeleteAccountButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <DestructiveButton
      label={t('settings.deleteAccount.action')}
      title={t('settings.deleteAccount.title')}
      message={t('settings.deleteAccount.message')}
      confirmLabel={t('common.delete')}
      onConfirm={useAccountService().deleteAccount}
    />
  );
}
