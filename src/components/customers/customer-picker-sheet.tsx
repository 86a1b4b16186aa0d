import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { maskPhone } from '@/components/forms/masks';
import { Button } from '@/components/ui/button';
import { ItemRow } from '@/components/ui/item-row';
import { ContentColumn, Row } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import { SearchField } from '@/components/ui/text-field';
import type { PageCursor } from '@/db/paging';
import { listCustomerAccounts } from '@/db/repositories/customer-accounts';
import { toPhoneSearchDigits } from '@/domain/phone';
import { useLocalPages } from '@/hooks/use-local-query';
import { useShop } from '@/hooks/use-shop';

import { ContactFields } from './contact-fields';
import { CustomerRow } from './customer-row';
import { customerSchema, EMPTY_CUSTOMER_VALUES } from './customer-schema';
import { useCreateCustomer } from './use-create-customer';

interface NewCustomerFormProps {
  /** Becomes the initial phone when it consists of digits, and the initial name otherwise. */
  search: string;
  onSaved: (customerId: string) => void;
  onCancel: () => void;
}

function NewCustomerForm({ search, onSaved, onCancel }: NewCustomerFormProps): ReactNode {
  const { t } = useTranslation(['customers', 'common']);
  const { terms } = useShop();
  const searchValues = toPhoneSearchDigits(search) === null ? { name: search } : { phone: maskPhone(search) };
  const form = useForm({
    resolver: yupResolver(customerSchema),
    defaultValues: { ...EMPTY_CUSTOMER_VALUES, ...searchValues },
  });
  const createCustomer = useCreateCustomer((customer) => onSaved(customer.id));
  return (
    <ContentColumn gap="lg">
      <ContactFields form={form} />
      <Row gap="sm">
        <Button size="large" variant="outline" label={t('common:actions.back')} onPress={onCancel} />
        <Button size="large" grow label={t('form.save', terms)} onPress={form.handleSubmit(createCustomer)} />
      </Row>
    </ContentColumn>
  );
}

function SearchResults({ search, onSelect }: { search: string; onSelect: (id: string) => void }): ReactNode {
  const { t } = useTranslation('customers');
  const query = useLocalPages(['customerPicker', search], (context, cursor: PageCursor | null) =>
    listCustomerAccounts(context, { search, filter: 'all', sort: 'recent' }, cursor),
  );
  return (
    <>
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
}

export function CustomerPickerSheet({ onSelect, onClose }: CustomerPickerSheetProps): ReactNode {
  const { t } = useTranslation('customers');
  const { terms } = useShop();
  const [search, setSearch] = useState('');
  const [isAdding, setIsAdding] = useState(false);

  function selectCustomer(customerId: string): void {
    Keyboard.dismiss();
    onClose();
    onSelect(customerId);
  }

  return (
    <Sheet title={t(isAdding ? 'add' : 'picker.title', terms)} onClose={onClose} isFlush isTall>
      {isAdding ? (
        <NewCustomerForm
          search={search.trim()}
          onSaved={selectCustomer}
          onCancel={() => setIsAdding(false)}
        />
      ) : (
        <>
          <ContentColumn>
            <SearchField placeholder={t('search')} value={search} onChangeText={setSearch} />
          </ContentColumn>
          <ItemRow
            icon="person-add"
            title={t('add', terms)}
            titleColor="accent"
            caption={search.trim()}
            onPress={() => setIsAdding(true)}
          />
          <SearchResults search={search} onSelect={selectCustomer} />
        </>
      )}
    </Sheet>
  );
}
