import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { NewPinPad } from '@/components/auth/new-pin-pad';
import { FormTextField } from '@/components/forms/form-fields';
import { goBack } from '@/components/navigation/go-back';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldFrame } from '@/components/ui/field-frame';
import { Page } from '@/components/ui/page';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { Role, StaffMember } from '@/domain/records';
import { showToast } from '@/feedback/toast';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useOwnerRequest } from '@/hooks/use-owner-request';
import { useShop } from '@/hooks/use-shop';
import { addMember } from '@/runtime/administration';

import { OfflineNotice } from './offline-notice';
import { createMemberNameRule } from './unique-name-rule';

const ROLES: Role[] = ['staff', 'owner'];

type MemberDetails = Pick<StaffMember, 'name' | 'role'>;

export function AddMemberScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { members } = useShop();
  const { control, handleSubmit, formState } = useForm<MemberDetails>({
    resolver: yupResolver(
      object({ name: createMemberNameRule(members), role: string().oneOf(ROLES).defined() }),
    ),
    defaultValues: { name: '', role: 'staff' },
  });
  const { field: roleField } = useController({ control, name: 'role' });
  const [validDetails, setValidDetails] = useState<MemberDetails | null>(null);
  const markSaved = useDiscardGuard(formState.isDirty);
  const requestAddition = useOwnerRequest(addMember);
  const submitDetails = handleSubmit((details) => setValidDetails(details));

  async function saveMember(details: MemberDetails, pin: string): Promise<void> {
    await requestAddition({ ...details, pin });
    markSaved();
    goBack();
    showToast(t('staff.added', { name: details.name }));
  }

  if (validDetails !== null) {
    return (
      <Page title={t('staff.add')} caption={validDetails.name} onBack={() => setValidDetails(null)}>
        <NewPinPad
          title={t('staff.choosePin')}
          hint={t('staff.pinHint')}
          onChosen={(pin) => saveMember(validDetails, pin)}
        />
      </Page>
    );
  }
  return (
    <Page
      title={t('staff.add')}
      footer={<Button size="large" label={t('common:actions.continue')} onPress={submitDetails} />}
    >
      <OfflineNotice />
      <Card gap="lg">
        <FormTextField
          control={control}
          name="name"
          label={t('staff.name')}
          autoCapitalize="words"
          autoFocus
        />
        <FieldFrame label={t('staff.role')} hint={t(`staff.roleSummaries.${roleField.value}`)}>
          <SegmentedControl
            label={t('staff.role')}
            options={ROLES.map((value) => ({ value, label: t(`common:roles.${value}`) }))}
            value={roleField.value}
            onChange={roleField.onChange}
          />
        </FieldFrame>
      </Card>
    </Page>
  );
}
