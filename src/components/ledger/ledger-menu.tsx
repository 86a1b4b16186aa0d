import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReasonSheet } from '@/components/forms/reason-sheet';
import { ActionSheet, type SheetAction } from '@/components/ui/choice-sheets';
import type { CustomerAccount } from '@/db/repositories/customer-accounts';
import { editCustomer } from '@/db/repositories/customers';
import { writeOffBalance } from '@/db/repositories/write-offs';
import { formatAmount, MAX_AMOUNT } from '@/domain/money';
import { requestConfirmation } from '@/feedback/prompts';
import { showToast } from '@/feedback/toast';
import { useLocalMutation } from '@/hooks/use-local-mutation';
import { useShop } from '@/hooks/use-shop';

interface AccountSheetProps {
  account: CustomerAccount;
  onClose: () => void;
}

function WriteOffSheet({ account, onClose }: AccountSheetProps): ReactNode {
  const { t } = useTranslation('customers');
  const amount = Math.min(account.balance, MAX_AMOUNT);
  const values = { amount: formatAmount(amount), name: account.name };
  const saveWriteOff = useLocalMutation(writeOffBalance, () => {
    onClose();
    showToast(t('writeOff.saved', values));
  });
  return (
    <ReasonSheet
      title={t('menu.writeOff')}
      message={t('writeOff.message', values)}
      suggestions={t('writeOff.reasons', { returnObjects: true })}
      confirmLabel={t('writeOff.confirm', values)}
      onConfirm={(reason) => saveWriteOff({ customerId: account.id, amount, reason })}
      onClose={onClose}
    />
  );
}

/** Stays mounted while closed, because it owns the write-off sheet that one of its actions opens. */
export function LedgerMenu({ account, isOpen, onClose }: AccountSheetProps & { isOpen: boolean }): ReactNode {
  const { t } = useTranslation(['customers', 'common', 'statements']);
  const { isOwner } = useShop();
  const { id, name, balance, archived } = account;
  const [isWriteOffOpen, setIsWriteOffOpen] = useState(false);
  const setArchived = useLocalMutation(
    (context, isArchived: boolean) => editCustomer(context, id, { archived: isArchived }),
    (customer) => showToast(t(customer.archived ? 'archive.archived' : 'archive.restored', { name })),
  );

  async function archiveCustomer(): Promise<void> {
    const prompt = {
      title: t('archive.title'),
      message: t('archive.message', { name, amount: formatAmount(Math.abs(balance)) }),
      confirmLabel: t('menu.archive'),
    };
    if (balance === 0 || (await requestConfirmation(prompt))) setArchived(true);
  }

  const actions = compact<SheetAction | false>([
    {
      icon: 'document-text',
      label: t('statements:title'),
      onPress: () => router.push(`/customers/${id}/statement`),
    },
    balance <= 0 && {
      icon: 'wallet',
      label: t('repayment.takeAdvance'),
      onPress: () => router.push(`/repayments/new?customerId=${id}&isAdvance=true`),
    },
    { icon: 'create', label: t('menu.edit'), onPress: () => router.push(`/customers/${id}/edit`) },
    isOwner && !archived && { icon: 'archive', label: t('menu.archive'), onPress: archiveCustomer },
    isOwner &&
      archived && { icon: 'arrow-undo', label: t('menu.restore'), onPress: () => setArchived(false) },
    isOwner &&
      balance > 0 && {
        icon: 'remove-circle',
        label: t('menu.writeOff'),
        isDestructive: true,
        onPress: () => setIsWriteOffOpen(true),
      },
  ]);

  return (
    <>
      {isOpen && <ActionSheet title={t('common:actions.more')} actions={actions} onClose={onClose} />}
      {isWriteOffOpen && <WriteOffSheet account={account} onClose={() => setIsWriteOffOpen(false)} />}
    </>
  );
}
