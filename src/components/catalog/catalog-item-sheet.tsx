import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormAmountField, FormTextField } from '@/components/forms/form-fields';
import { CategoryChips } from '@/components/transactions/category-chips';
import { Button } from '@/components/ui/button';
import { FieldFrame } from '@/components/ui/field-frame';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import type { WriteContext } from '@/db/context';
import { saveCatalogItem } from '@/db/repositories/catalog';
import type { CatalogItem } from '@/domain/records';
import { showToast } from '@/feedback/toast';
import { useLocalMutation } from '@/hooks/use-local-mutation';
import { useShop } from '@/hooks/use-shop';

import {
  catalogItemSchema,
  type CatalogItemValues,
  formatItemValues,
  parseItemValues,
} from './catalog-item-schema';

interface CatalogItemSheetProps {
  /** Null adds a new item. */
  item: CatalogItem | null;
  onArchive: (item: CatalogItem) => void;
  onClose: () => void;
}

export function CatalogItemSheet({ item, onArchive, onClose }: CatalogItemSheetProps): ReactNode {
  const { t } = useTranslation(['catalog', 'common']);
  const { settings, terms } = useShop();
  const [lastSavedName, setLastSavedName] = useState<string | null>(null);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: yupResolver(catalogItemSchema),
    defaultValues: formatItemValues(item, settings.saleCategories[0]),
  });
  const { field: category } = useController({ control, name: 'category' });

  const writeItem = (context: WriteContext, values: CatalogItemValues): CatalogItem =>
    saveCatalogItem(context, { ...parseItemValues(values), id: item?.id });
  const saveAndClose = useLocalMutation(writeItem, ({ name }) => {
    onClose();
    showToast(t('saved', { name }));
  });
  const saveAndReset = useLocalMutation(writeItem, ({ name }) => {
    setLastSavedName(name);
    reset(formatItemValues(null, category.value));
  });

  return (
    <Sheet title={t(item ? 'edit' : 'add', terms)} hasUnsavedInput={formState.isDirty} onClose={onClose}>
      {lastSavedName !== null && <Notice tone="positive" message={t('saved', { name: lastSavedName })} />}
      <FormTextField control={control} name="name" label={t('form.name')} />
      <Row gap="sm" align="flex-start">
        <Column grow>
          <FormAmountField
            control={control}
            name="price"
            label={t('form.price')}
            hint={t('form.priceHint')}
          />
        </Column>
        <Column grow>
          <FormTextField
            control={control}
            name="unit"
            label={t('form.unit')}
            placeholder={t('form.unitPlaceholder')}
            autoCapitalize="none"
            isOptional
          />
        </Column>
      </Row>
      <FieldFrame label={t('common:fields.category')}>
        <CategoryChips
          categories={settings.saleCategories}
          value={category.value}
          onChange={category.onChange}
        />
      </FieldFrame>
      <Column gap="sm">
        <Button size="large" label={t('common:actions.save')} onPress={handleSubmit(saveAndClose)} />
        {item ? (
          <Button variant="danger" label={t('form.remove')} onPress={() => onArchive(item)} />
        ) : (
          <Button variant="plain" label={t('form.saveAndAdd')} onPress={handleSubmit(saveAndReset)} />
        )}
      </Column>
    </Sheet>
  );
}
