import type { IconName } from '@/constants/theme';

/** One choice of a chip group, a segmented control or an option sheet. */
export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}
