import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role } from '../../api';
import {
  BottomSheet,
  Button,
  ConfirmDialog,
  ErrorText,
  type SheetProps,
  useAsyncAction,
} from '../../components';
import { useActiveBand } from '../bands';
import { useMembersService } from './contexts';
import type { Member } from './membersService';
import { RoleOptions } from './RoleOptions';

interface MemberSheetProps extends SheetProps {
  member: Member;
  isRemovable: boolean;
}

export function MemberSheet({
  member,
  isRemovable,
  isOpen,
  onClose,
}: MemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const band = useActiveBand();
  const members = useMembersService();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { execute, errorMessage, clearError } = useAsyncAction(async (role: Role) => {
    await members.changeRole(band.id, member.userId, role);
    onClose();
  });

  useEffect(clearError, [clearError, isOpen]);

  function confirmRemoval(): void {
    onClose();
    setIsConfirmingRemoval(true);
  }

  return (
    <>
      <BottomSheet
        isOpen={isOpen}
        onClose={onClose}
        title={member.displayName}
        layout="rows"
        footer={
          <>
            <ErrorText message={errorMessage} />
            {isRemovable && (
              <Button
                variant="destructivePlain"
                label={t('bandAdmin.remove.action')}
                onPress={confirmRemoval}
              />
            )}
          </>
        }
      >
        <RoleOptions selectedRole={member.role} onSelect={execute} />
      </BottomSheet>
      <ConfirmDialog
        isOpen={isConfirmingRemoval}
        onClose={() => setIsConfirmingRemoval(false)}
        title={t('bandAdmin.remove.title')}
        message={t('bandAdmin.remove.message', { name: member.displayName, band: band.name })}
        confirmLabel={t('bandAdmin.remove.confirm')}
        isDestructive
        onConfirm={() => members.removeMember(band.id, member.userId)}
      />
    </>
  );
}
