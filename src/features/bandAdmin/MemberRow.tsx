import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Avatar, ListRow } from '../../components';
import { useUser } from '../auth';
import { useActiveBand } from '../bands';
import { MemberSheet } from './MemberSheet';
import type { Member } from './membersService';

export function MemberRow({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const canManage = useActiveBand().role === 'admin';
  const isCurrentUser = useUser(user => user.id === member.userId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = member.displayName;

  return (
    <>
      <ListRow
        leading={<Avatar name={name} />}
        title={isCurrentUser ? t('bandAdmin.currentUser', { name }) : name}
        trailing={
          <AppText variant="label" color="textSecondary">
            {t(`bands.roles.${member.role}`)}
          </AppText>
        }
        hasChevron={canManage}
        onPress={canManage ? () => setIsSheetOpen(true) : undefined}
      />
      <MemberSheet
        member={member}
        isRemovable={!isCurrentUser}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
