import { compact, sortBy, uniq } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerPickerSheet } from '@/components/customers/customer-picker-sheet';
import { useCustomerAccount } from '@/components/customers/use-customer-account';
import { Chip, ChipScroller } from '@/components/ui/chip';
import { OptionSheet } from '@/components/ui/choice-sheets';
import { formatRangeLabel } from '@/components/ui/date-labels';
import { DateRangeSheet } from '@/components/ui/date-range-sheet';
import type { Option } from '@/components/ui/option';
import { type EntryFilter, FILTER_SOURCES, VOIDED_FILTERS } from '@/domain/entry-filter';
import { PAYMENT_METHODS, TRANSACTION_KINDS } from '@/domain/records';
import { useShop } from '@/hooks/use-shop';

import { KIND_APPEARANCES, METHOD_ICONS } from '../entry-appearance';

type FilterName = Exclude<keyof EntryFilter, 'search'>;
type OptionFilterName = Exclude<FilterName, 'range' | 'customerId'>;
type FilterOptions = { [Name in OptionFilterName]: Option<EntryFilter[Name]>[] };

const STAFF_FILTERS: FilterName[] = ['kind', 'method', 'category', 'customerId', 'source', 'voided'];
const OWNER_FILTERS: FilterName[] = ['range', ...STAFF_FILTERS, 'memberId'];

function useFilterOptions(selectedCategory: string | undefined): FilterOptions {
  const { t } = useTranslation(['transactions', 'common']);
  const { settings, members, terms } = useShop();
  const categories = uniq(
    compact([...settings.saleCategories, ...settings.expenseCategories, selectedCategory]),
  );
  return {
    kind: TRANSACTION_KINDS.map((value) => ({
      value,
      label: t(`common:kinds.${value}`, terms),
      icon: KIND_APPEARANCES[value].icon,
    })),
    method: PAYMENT_METHODS.map((value) => ({
      value,
      label: t(`common:methods.${value}`),
      icon: METHOD_ICONS[value],
    })),
    category: categories.map((value) => ({ value, label: value })),
    memberId: members.map(({ id, name }) => ({ value: id, label: name })),
    source: FILTER_SOURCES.map((value) => ({ value, label: t(`filters.sources.${value}`) })),
    voided: VOIDED_FILTERS.map((value) => ({ value, label: t(`filters.voidedOptions.${value}`) })),
  };
}

interface FilterChipsProps {
  filter: EntryFilter;
  onChange: (changes: EntryFilter) => void;
}

/** An unused filter's chip opens its choices. A used one comes first, names its value, and clears it. */
export function FilterChips({ filter, onChange }: FilterChipsProps): ReactNode {
  const { t } = useTranslation('transactions');
  const { isOwner, today, terms } = useShop();
  const options = useFilterOptions(filter.category);
  const [openName, setOpenName] = useState<FilterName | null>(null);
  const { data: customer } = useCustomerAccount(filter.customerId ?? null);
  const names = isOwner ? OWNER_FILTERS : STAFF_FILTERS;
  const chips = sortBy(
    names.map((name) => ({ name, isUnused: !filter[name] })),
    ['isUnused'],
  );
  const closeSheet = (): void => setOpenName(null);

  function findValueLabel(name: FilterName): string | undefined {
    if (name === 'range') return filter.range && formatRangeLabel(filter.range, today);
    if (name === 'customerId') return filter.customerId && customer?.name;
    return options[name].find((option) => option.value === filter[name])?.label;
  }

  function renderSheet(name: FilterName): ReactNode {
    if (name === 'range')
      return <DateRangeSheet value={null} onSelect={(range) => onChange({ range })} onClose={closeSheet} />;
    const selectValue = (value: string | undefined): void => onChange({ [name]: value });
    if (name === 'customerId')
      return <CustomerPickerSheet canAddCustomer={false} onSelect={selectValue} onClose={closeSheet} />;
    return (
      <OptionSheet
        title={t(`filters.${name}`)}
        options={options[name]}
        value={undefined}
        onSelect={selectValue}
        onClose={closeSheet}
      />
    );
  }

  return (
    <>
      {/* The key scrolls the row back to its start when the order changes. */}
      <ChipScroller key={chips.map((chip) => chip.name).join()}>
        {chips.map(({ name, isUnused }) => (
          <Chip
            key={name}
            label={findValueLabel(name) ?? t(`filters.${name}`, terms)}
            icon={isUnused ? 'chevron-down' : 'close'}
            isSelected={!isUnused}
            onPress={() => (isUnused ? setOpenName(name) : onChange({ [name]: undefined }))}
          />
        ))}
      </ChipScroller>
      {openName !== null && renderSheet(openName)}
    </>
  );
}
