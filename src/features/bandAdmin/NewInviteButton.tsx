import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role } from '../../api';
import { BottomSheet, Button, ErrorText, useAsyncAction } from '../../components';
import { useActiveBand } from '../bands';
import { useMembersService } from './contexts';
import { RoleOptions } from './RoleOptions';

export function NewInviteButton(): ReactElement {
  const { t } = useTranslation();
  const band = useActiveBand();
  const members = useMembersService();
  const [isOpen, setIsOpen] = useState(false);
  const [role, setRole] = useState<Role>('member');
  const { execute, isPending, errorMessage, clearError } = useAsyncAction(async () => {
    await members.createInvite(band.id, role);
    setIsOpen(false);
  });
  useEffect(clearError, [clearError, isOpen]);

  return (
    <>
      <Button icon={UserPlus} label={t('bandAdmin.invites.new')} onPress={() => setIsOpen(true)} />
      <BottomSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('bandAdmin.invites.sheetTitle')}
        layout="rows"
        footer={
          <>
            <ErrorText message={errorMessage} />
            <Button label={t('bandAdmin.invites.create')} isLoading={isPending} onPress={execute} />
          </>
        }
      >
        <RoleOptions selectedRole={role} onSelect={setRole} />
      </BottomSheet>
    </>
  );
}
