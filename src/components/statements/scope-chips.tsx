import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipScroller } from '@/components/ui/chip';
import { formatRangeLabel } from '@/components/ui/date-labels';
import { DateRangeSheet } from '@/components/ui/date-range-sheet';
import { RECENT_LINE_COUNT, type StatementScope } from '@/domain/statement';
import { useShop } from '@/hooks/use-shop';

interface ScopeChipsProps {
  scope: StatementScope;
  onChange: (scope: StatementScope) => void;
}

export function ScopeChips({ scope, onChange }: ScopeChipsProps): ReactNode {
  const { t } = useTranslation(['statements', 'common']);
  const { today } = useShop();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isRecent = scope === 'recent';
  const range = typeof scope === 'string' ? null : scope;
  return (
    <>
      <ChipScroller>
        <Chip
          label={t('recent', { count: RECENT_LINE_COUNT })}
          isSelected={isRecent}
          onPress={() => onChange('recent')}
        />
        <Chip
          icon="calendar-outline"
          label={isRecent ? t('common:ranges.title') : formatRangeLabel(range, today)}
          isSelected={!isRecent}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipScroller>
      {isSheetOpen && (
        <DateRangeSheet
          value={range}
          onSelect={onChange}
          onSelectAll={() => onChange('all')}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
