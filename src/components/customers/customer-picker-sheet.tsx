import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/button';
import { NoResults } from '@/components/ui/empty-state';
import { ItemRow } from '@/components/ui/item-row';
import { ContentColumn } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import { SearchField } from '@/components/ui/text-field';
import type { PageCursor } from '@/db/paging';
import { listCustomerAccounts } from '@/db/repositories/customer-accounts';
import { useLocalPages } from '@/hooks/use-local-query';
import { useShop } from '@/hooks/use-shop';

import { CustomerRow } from './customer-row';
import { NewCustomerSheet } from './new-customer-sheet';

interface CustomerSearchProps {
  onSelect: (customerId: string) => void;
  onAdd?: (search: string) => void;
}

/** Holds `search` inside the sheet's portal, which would deliver it to the input one render late. */
function CustomerSearch({ onSelect, onAdd }: CustomerSearchProps): ReactNode {
  const { t } = useTranslation('customers');
  const { terms } = useShop();
  const [search, setSearch] = useState('');
  const query = useLocalPages(['customerPicker', search], (context, cursor: PageCursor | null) =>
    listCustomerAccounts(context, { search, filter: 'all', sort: 'recent' }, cursor),
  );
  return (
    <>
      <ContentColumn>
        <SearchField placeholder={t('search')} value={search} onChangeText={setSearch} />
      </ContentColumn>
      {onAdd && (
        <ItemRow
          icon="person-add"
          title={t('add', terms)}
          titleColor="accent"
          caption={search.trim()}
          onPress={() => onAdd(search.trim())}
        />
      )}
      {!onAdd && query.data?.length === 0 && <NoResults onClear={() => setSearch('')} />}
      <QueryView query={query}>
        {(accounts) =>
          accounts.map((account) => (
            <CustomerRow key={account.id} account={account} onPress={() => onSelect(account.id)} />
          ))
        }
      </QueryView>
      {query.hasNextPage && (
        <Button variant="plain" label={t('picker.showMore')} onPress={query.fetchNextPage} />
      )}
    </>
  );
}

interface CustomerPickerSheetProps {
  /** Called after `onClose`, as in `OptionSheet`. */
  onSelect: (customerId: string) => void;
  onClose: () => void;
  canAddCustomer?: boolean;
}

export function CustomerPickerSheet({
  onSelect,
  onClose,
  canAddCustomer = true,
}: CustomerPickerSheetProps): ReactNode {
  const { t } = useTranslation('customers');
  const { terms } = useShop();
  const [newCustomer, setNewCustomer] = useState<{ search: string } | null>(null);

  function selectCustomer(customerId: string): void {
    Keyboard.dismiss();
    onClose();
    onSelect(customerId);
  }

  if (newCustomer)
    return (
      <NewCustomerSheet {...newCustomer} onSaved={selectCustomer} onClose={() => setNewCustomer(null)} />
    );
  return (
    <Sheet title={t('picker.title', terms)} onClose={onClose} isFlush isTall>
      <CustomerSearch
        onSelect={selectCustomer}
        onAdd={canAddCustomer ? (search) => setNewCustomer({ search }) : undefined}
      />
    </Sheet>
  );
}
