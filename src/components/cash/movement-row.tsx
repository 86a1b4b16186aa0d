import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountText } from '@/components/ui/amount-text';
import { Badge } from '@/components/ui/badge';
import { ItemRow } from '@/components/ui/item-row';
import type { IconName, Tone } from '@/constants/theme';
import { formatTime } from '@/domain/dates';
import type { CashMovement } from '@/domain/records';

export const MOVEMENT_APPEARANCES: Record<CashMovement['kind'], { icon: IconName; tone: Tone }> = {
  cash_in: { icon: 'arrow-down', tone: 'positive' },
  cash_out: { icon: 'arrow-up', tone: 'negative' },
  bank_deposit: { icon: 'business', tone: 'accent' },
  count_difference: { icon: 'moon', tone: 'warning' },
};

export function MovementRow({
  movement,
  onPress,
}: {
  movement: CashMovement;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation(['cash', 'common']);
  const { kind, amount, voided, occurredAt, note } = movement;
  const { icon, tone } = MOVEMENT_APPEARANCES[kind];
  return (
    <ItemRow
      icon={icon}
      tone={voided ? 'neutral' : tone}
      title={t(`kinds.${kind}`)}
      caption={[formatTime(occurredAt), note].filter(Boolean).join(' · ')}
      onPress={onPress}
      trailing={
        <>
          <AmountText isSigned amount={amount} color={voided ? 'muted' : 'text'} isStruck={voided} />
          {voided && <Badge tone="neutral" icon="ban" label={t('common:entry.voided')} />}
        </>
      }
    />
  );
}
