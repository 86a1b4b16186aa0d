import type { StringSchema } from 'yup';

import { createRequiredTextRule } from '@/components/forms/rules';
import { MAX_LENGTH } from '@/domain/limits';
import type { StaffMember } from '@/domain/records';
import { includesName } from '@/domain/settings-lists';
import { i18n } from '@/locales';

export function createUniqueNameRule(otherNames: string[], message: string): StringSchema<string> {
  return createRequiredTextRule(MAX_LENGTH.name).test(
    'unique',
    message,
    (name) => !includesName(otherNames, name),
  );
}

/** Members select themselves by name on the lock screen, so two of them cannot share one. */
export function createMemberNameRule(otherMembers: StaffMember[]): StringSchema<string> {
  const otherNames = otherMembers.map((member) => member.name);
  return createUniqueNameRule(otherNames, i18n.t('settings:staff.duplicateName'));
}
