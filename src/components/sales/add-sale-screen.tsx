import { type ComponentType, type ReactNode, useEffect } from 'react';

import type { BusinessProfile } from '@/constants/business-types';
import { hideToast } from '@/feedback/toast';
import { useShop } from '@/hooks/use-shop';

import { BillEntry } from './bill/bill-entry';
import { KeypadEntry } from './keypad/keypad-entry';
import { PriceListEntry } from './price-list/price-list-entry';
import { SaleSheets } from './sheets/sale-sheets';
import { type SaleFormProps, useSaleForm } from './use-sale-form';

const ENTRY_COMPONENTS: Record<BusinessProfile['features']['saleEntry'], ComponentType<SaleFormProps>> = {
  keypad: KeypadEntry,
  priceList: PriceListEntry,
  bill: BillEntry,
};

export function AddSaleScreen(): ReactNode {
  const Entry = ENTRY_COMPONENTS[useShop().profile.features.saleEntry];
  const form = useSaleForm();
  // The previous sale's toast would cover the controls.
  useEffect(() => hideToast(), []);
  return (
    <>
      <Entry form={form} />
      <SaleSheets form={form} />
    </>
  );
}
