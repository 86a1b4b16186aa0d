import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NewPinPad } from '@/components/auth/new-pin-pad';
import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Avatar } from '@/components/ui/icon';
import { ItemRow, RowGroup } from '@/components/ui/item-row';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Text } from '@/components/ui/text';
import { isOwner } from '@/domain/permissions';
import type { StaffMember } from '@/domain/records';
import { showToast } from '@/feedback/toast';
import { useOwnerMutation, useOwnerRequest } from '@/hooks/use-owner-request';
import { useShop } from '@/hooks/use-shop';
import { setMemberPin, updateMember } from '@/runtime/administration';

import { MemberAccessRow } from './member-access-row';
import { OfflineNotice } from './offline-notice';
import { TextSheet } from './text-sheet';
import { createMemberNameRule } from './unique-name-rule';

interface EditorProps {
  member: StaffMember;
  onClose: () => void;
}

function MemberPinPage({ member, onClose }: EditorProps): ReactNode {
  const { t } = useTranslation('settings');
  const requestPinChange = useOwnerRequest((context, pin: string) => setMemberPin(context, member.id, pin));

  async function savePin(pin: string): Promise<void> {
    await requestPinChange(pin);
    onClose();
    showToast(t('staff.pinSaved'));
  }

  return (
    <Page title={t('staff.resetPin')} caption={member.name} onBack={onClose}>
      <NewPinPad title={t('staff.choosePin')} hint={t('staff.pinHint')} onChosen={savePin} />
    </Page>
  );
}

function MemberNameSheet({ member, onClose }: EditorProps): ReactNode {
  const { t } = useTranslation('settings');
  const otherMembers = useShop().members.filter(({ id }) => id !== member.id);
  const { mutate, isPending } = useOwnerMutation(
    (context, name: string) => updateMember(context, member.id, { name }),
    onClose,
  );
  return (
    <TextSheet
      title={t('rename')}
      label={t('staff.name')}
      hint={t('staff.renameHint')}
      autoCapitalize="words"
      initialText={member.name}
      rule={createMemberNameRule(otherMembers)}
      isBusy={isPending}
      onSave={mutate}
      onClose={onClose}
    />
  );
}

function MemberProfile({ member: { name, role, active } }: { member: StaffMember }): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const tone = active ? 'accent' : 'neutral';
  return (
    <Card gap="sm" align="center">
      <Avatar name={name} tone={tone} size={64} />
      <Text variant="subtitle" align="center">
        {name}
      </Text>
      <Badge
        tone={tone}
        icon={active ? 'person' : 'ban'}
        label={t(active ? `common:roles.${role}` : 'staff.deactivated')}
      />
      <Text variant="footnote" color="muted" align="center">
        {t(active ? `staff.roleSummaries.${role}` : 'staff.deactivatedSummary')}
      </Text>
    </Card>
  );
}

export function MemberScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { members } = useShop();
  const [editedField, setEditedField] = useState<'name' | 'pin' | null>(null);
  const member = members.find((candidate) => candidate.id === id);
  if (!member) return <NotFoundScreen />;

  const editorProps = { member, onClose: () => setEditedField(null) };
  if (editedField === 'pin') return <MemberPinPage {...editorProps} />;

  const isLastOwner = !members.some((other) => other.id !== id && other.active && isOwner(other));
  return (
    <Page title={t('staff.member')}>
      <OfflineNotice />
      <MemberProfile member={member} />
      <RowGroup>
        {member.active && (
          <ItemRow
            icon="keypad"
            title={t('staff.resetPin')}
            caption={t('staff.resetPinCaption')}
            onPress={() => setEditedField('pin')}
          />
        )}
        <ItemRow icon="create" title={t('rename')} onPress={() => setEditedField('name')} />
        {member.active && !isLastOwner && (
          <MemberAccessRow member={member} action={isOwner(member) ? 'demote' : 'promote'} />
        )}
        {!isLastOwner && (
          <MemberAccessRow member={member} action={member.active ? 'deactivate' : 'reactivate'} />
        )}
      </RowGroup>
      {isLastOwner && <Notice message={t('staff.lastOwner')} />}
      {editedField === 'name' && <MemberNameSheet {...editorProps} />}
    </Page>
  );
}
