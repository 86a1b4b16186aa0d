import type { ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { DocumentPaper } from '@/components/documents/document-paper';
import { ItemLine } from '@/components/transactions/details/entry-items';
import { AmountLine, DetailLine } from '@/components/ui/detail-line';
import { Column, Divider } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';

import type { DocumentContent } from './document-content';

function PaperSection({ children }: { children: ReactNode[] }): ReactNode {
  if (children.length === 0) return null;
  return (
    <>
      <Column gap="sm">{children}</Column>
      <Divider />
    </>
  );
}

export function SalePaper({
  ref,
  content,
}: {
  ref: RefObject<View | null>;
  content: DocumentContent;
}): ReactNode {
  const { t } = useTranslation('sales');
  const { title, caption, showsPaymentDetails, voidNotice, facts, items, amountGroups } = content;
  return (
    <DocumentPaper ref={ref} title={title} caption={caption} showsPaymentDetails={showsPaymentDetails}>
      {voidNotice !== null && <Notice tone="negative" icon="ban" message={voidNotice} />}
      <PaperSection>
        {facts.map((fact) => (
          <DetailLine key={fact.label} {...fact} />
        ))}
      </PaperSection>
      <PaperSection>
        {items.map((item, index) => (
          <ItemLine key={index} {...item} />
        ))}
      </PaperSection>
      {amountGroups.map((rows, index) => (
        <PaperSection key={index}>
          {rows.map((row) => (
            <AmountLine key={row.label} {...row} />
          ))}
        </PaperSection>
      ))}
      <Text variant="footnote" color="muted" align="center">
        {t('document.thanks')}
      </Text>
    </DocumentPaper>
  );
}
