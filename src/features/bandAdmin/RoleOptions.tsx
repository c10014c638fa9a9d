import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Role } from '../../api';
import { OptionRow } from '../../components';

interface RoleOptionsProps {
  selectedRole: Role;
  onSelect: (role: Role) => void;
}

const ROLES: readonly Role[] = ['member', 'leader', 'admin'];

export function RoleOptions({ selectedRole, onSelect }: RoleOptionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('bandAdmin.role')}>
      {ROLES.map(role => (
        <OptionRow
          key={role}
          title={t(`bands.roles.${role}`)}
          subtitle={t(`bandAdmin.roleDescriptions.${role}`)}
          isSelected={role === selectedRole}
          onPress={() => onSelect(role)}
        />
      ))}
    </View>
  );
}
