import type { Role } from '@eightcount/contract/schemas/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { SwitchRow } from '../../components/menus/rows';
import { toggled } from '../../core/toggled';

const ROLES = [
  { role: 'teacher', icon: 'human-male-board' },
  { role: 'owner', icon: 'storefront-outline' },
] as const;

/** Everyone is a dancer, so only the other roles are offered. */
export function RolePicker({ value, onChange }: { value: Role[]; onChange(roles: Role[]): void }): ReactNode {
  const { t } = useTranslation('users');
  return (
    <MenuGroup>
      {ROLES.map(({ role, icon }) => (
        <SwitchRow
          key={role}
          icon={icon}
          label={t(`roles.${role}.label`)}
          detail={t(`roles.${role}.detail`)}
          isOn={value.includes(role)}
          onChange={() => onChange(toggled(value, role))}
        />
      ))}
    </MenuGroup>
  );
}
