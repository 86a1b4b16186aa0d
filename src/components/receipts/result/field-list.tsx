import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Section } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { RowGroup } from '@/components/ui/item-row';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import type { FieldName, ReceiptField } from '@/domain/receipts/fields';
import { useMemberName } from '@/hooks/use-shop';
import { createStyles } from '@/hooks/use-theme';

import { formatFieldValue } from '../format-field';

function CorrectionNote({
  field: { name, value, extracted, correction },
}: {
  field: ReceiptField;
}): ReactNode {
  const { t } = useTranslation('receipts');
  const member = useMemberName(correction?.correctedBy ?? null);

  function getNote(): string {
    if (extracted === null) return t('field.typed', { member });
    if (extracted.value === value) return t('field.confirmed', { member });
    return t('field.corrected', { member, value: formatFieldValue(name, extracted.value) });
  }

  return (
    <Text variant="footnote" color="accent">
      {getNote()}
    </Text>
  );
}

interface FieldRowProps {
  field: ReceiptField;
  emptyText: string;
  onPress: () => void;
}

function FieldRow({ field, emptyText, onPress }: FieldRowProps): ReactNode {
  const { t } = useTranslation('receipts');
  const styles = useStyles();
  const { name, value, extracted, correction, isUncertain } = field;

  return (
    <Touchable
      onPress={onPress}
      pressedScale={0.985}
      style={[styles.row, isUncertain && styles.uncertainRow]}
    >
      <Column grow>
        <Text variant="caption" color="secondary">
          {t(`field.names.${name}`)}
        </Text>
        <Text variant={value === null ? 'body' : 'strong'} color={value === null ? 'muted' : 'text'}>
          {value === null ? emptyText : formatFieldValue(name, value)}
        </Text>
        {correction && <CorrectionNote field={field} />}
      </Column>
      {extracted && !correction && (
        <Badge
          label={t('field.confidence', { percent: Math.floor(extracted.confidence * 100) })}
          tone={isUncertain ? 'warning' : 'neutral'}
          icon={isUncertain ? 'warning' : undefined}
        />
      )}
      <Icon name="pencil" size={16} color="muted" />
    </Touchable>
  );
}

interface FieldListProps {
  fields: ReceiptField[];
  hasExtraction: boolean;
  onEdit: (name: FieldName) => void;
}

export function FieldList({ fields, hasExtraction, onEdit }: FieldListProps): ReactNode {
  const { t } = useTranslation('receipts');

  return (
    <Section title={t('sections.fields')}>
      <RowGroup hasTiles={false}>
        {fields.map((field) => (
          <FieldRow
            key={field.name}
            field={field}
            emptyText={t(hasExtraction ? 'field.empty' : 'field.notExtracted')}
            onPress={() => onEdit(field.name)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    margin: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  uncertainRow: { backgroundColor: colors.warningTint },
}));
