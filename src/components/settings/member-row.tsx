import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Avatar } from '@/components/ui/icon';
import { ItemRow } from '@/components/ui/item-row';
import type { StaffMember } from '@/domain/records';
import { useRuntime } from '@/hooks/use-runtime';
import { useShop } from '@/hooks/use-shop';
import { getLockoutRemainingMs } from '@/runtime/pin-check';

export function MemberRow({ member }: { member: StaffMember }): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const isLockedOut = getLockoutRemainingMs(useRuntime(), member) > 0;
  const isCurrentMember = useShop().member.id === member.id;
  const role = t(`common:roles.${member.role}`);
  return (
    <ItemRow
      leading={<Avatar name={member.name} tone={member.active ? 'accent' : 'neutral'} />}
      title={member.name}
      caption={isCurrentMember ? t('staff.currentMember', { role }) : role}
      trailing={
        isLockedOut ? <Badge tone="negative" icon="lock-closed" label={t('staff.locked')} /> : undefined
      }
      onPress={() => router.push(`/settings/staff/${member.id}`)}
    />
  );
}
