import { createContext, use } from 'react';

import type { BusinessProfile } from '@/constants/business-types';
import type { Shop } from '@/db/repositories/shop';
import type { LocalDate } from '@/domain/dates';
import type { StaffMember } from '@/domain/records';

export interface OpenShop extends Shop {
  profile: BusinessProfile;
  /** The member whose PIN session is open. */
  member: StaffMember;
  isOwner: boolean;
  today: LocalDate;
  /** Options for `t` that select this business type's wording: `t('title', terms)`. */
  terms: { context?: string };
}

export const ShopContext = createContext<OpenShop | null>(null);

export function useShop(): OpenShop {
  const shop = use(ShopContext);
  if (shop === null) throw new Error('ShopContext has no provider');
  return shop;
}

export function useMemberName(memberId: string | null): string | null {
  return useShop().members.find((member) => member.id === memberId)?.name ?? null;
}
