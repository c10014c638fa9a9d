import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, TextButton } from '../../components';
import { useAccountService } from '../auth';
import { usePendingChanges } from './usePendingChanges';

/** Asks first if signing out would erase a change that the server does not have. */
export function SignOutButton({ variant }: { variant: 'outlined' | 'link' }): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useAccountService();
  const { pendingCount, reviewCount } = usePendingChanges();
  const [isConfirming, setIsConfirming] = useState(false);
  const changeCount = pendingCount + reviewCount;
  const buttonProps = {
    label: t('auth.signOut'),
    onPress: changeCount > 0 ? () => setIsConfirming(true) : signOut,
  };

  return (
    <>
      {variant === 'link' ? (
        <TextButton variant="link" {...buttonProps} />
      ) : (
        <Button variant="outlined" {...buttonProps} />
      )}
      <ConfirmDialog
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('pendingChanges.signOutTitle')}
        message={t('pendingChanges.signOutMessage', { count: changeCount })}
        confirmLabel={t('auth.signOut')}
        isDestructive
        onConfirm={signOut}
      />
    </>
  );
}
