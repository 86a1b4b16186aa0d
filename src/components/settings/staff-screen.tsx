import { partition } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/card';
import { RowGroup } from '@/components/ui/item-row';
import { Page } from '@/components/ui/page';
import type { StaffMember } from '@/domain/records';
import { useIsOnline } from '@/hooks/use-runtime';
import { useShop } from '@/hooks/use-shop';

import { MemberRow } from './member-row';
import { OfflineNotice } from './offline-notice';
import { SectionNote } from './section-note';

function renderMemberRow(member: StaffMember): ReactNode {
  return <MemberRow key={member.id} member={member} />;
}

export function StaffScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const isOnline = useIsOnline();
  const [activeMembers, inactiveMembers] = partition(useShop().members, (member) => member.active);
  const footer = (
    <Button
      size="large"
      icon="person-add"
      label={t('staff.add')}
      disabled={!isOnline}
      onPress={() => router.push('/settings/staff/new')}
    />
  );
  return (
    <Page title={t('pages.staff')} footer={footer}>
      <OfflineNotice />
      <Section title={t('staff.active')}>
        <RowGroup>{activeMembers.map(renderMemberRow)}</RowGroup>
        <SectionNote message={t('staff.note')} />
      </Section>
      {inactiveMembers.length > 0 && (
        <Section title={t('staff.deactivated')}>
          <RowGroup>{inactiveMembers.map(renderMemberRow)}</RowGroup>
        </Section>
      )}
    </Page>
  );
}
