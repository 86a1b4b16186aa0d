import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ItemRow } from '@/components/ui/item-row';
import type { IconName, Tone } from '@/constants/theme';
import type { StaffMember } from '@/domain/records';
import { requestConfirmation } from '@/feedback/prompts';
import { showToast } from '@/feedback/toast';
import { useOwnerMutation } from '@/hooks/use-owner-request';
import { type MemberChange, updateMember } from '@/runtime/administration';

type AccessAction = 'promote' | 'demote' | 'deactivate' | 'reactivate';

const ACCESS_ACTIONS: Record<AccessAction, { change: MemberChange; icon: IconName; tone: Tone }> = {
  promote: { change: { role: 'owner' }, icon: 'shield-checkmark', tone: 'accent' },
  demote: { change: { role: 'staff' }, icon: 'shield-outline', tone: 'accent' },
  deactivate: { change: { active: false }, icon: 'ban', tone: 'negative' },
  reactivate: { change: { active: true }, icon: 'refresh', tone: 'positive' },
};

/** Changes a member's role or active state after a confirmation. */
export function MemberAccessRow({
  member,
  action,
}: {
  member: StaffMember;
  action: AccessAction;
}): ReactNode {
  const { t } = useTranslation('settings');
  const { change, icon, tone } = ACCESS_ACTIONS[action];
  const { mutate, isPending } = useOwnerMutation(
    (context) => updateMember(context, member.id, change),
    () => showToast(t('saved')),
  );

  async function confirmChange(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`staff.${action}.question`, { name: member.name }),
      message: t(`staff.${action}.message`),
      confirmLabel: t(`staff.${action}.title`),
      isDestructive: tone === 'negative',
    });
    if (isConfirmed) mutate();
  }

  return (
    <ItemRow
      icon={icon}
      tone={tone}
      title={t(`staff.${action}.title`)}
      trailing={isPending ? <ActivityIndicator aria-hidden /> : undefined}
      onPress={isPending ? undefined : confirmChange}
    />
  );
}
