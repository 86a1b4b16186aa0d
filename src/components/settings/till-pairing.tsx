import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PairingCode } from '@/api/generated';
import { Button } from '@/components/ui/button';
import { GradientCard, Section } from '@/components/ui/card';
import { Avatar } from '@/components/ui/icon';
import { ItemRow, RowGroup } from '@/components/ui/item-row';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { formatCountdown } from '@/domain/countdown';
import { useCountdown } from '@/hooks/use-countdown';
import { useOwnerMutation } from '@/hooks/use-owner-request';
import { useRuntime } from '@/hooks/use-runtime';
import { createPairingCode } from '@/runtime/administration';

const STEPS = ['showCode', 'enterCode', 'sell'] as const;

export function PairingSteps(): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <Section title={t('till.stepsTitle')}>
      <RowGroup>
        {STEPS.map((step, index) => (
          <ItemRow
            key={step}
            leading={<Avatar name={String(index + 1)} />}
            title={t(`till.steps.${step}.title`)}
            caption={t(`till.steps.${step}.caption`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function PairingCodeView({ code, expiresAt, onRenew }: PairingCode & { onRenew: () => void }): ReactNode {
  const { t } = useTranslation('settings');
  const { clock } = useRuntime();
  const [remainingMs] = useCountdown(() => Math.max(0, expiresAt - clock.getTime()));
  // The countdown's monotonic clock stops while the phone sleeps, and the code's lifetime does not.
  const validityMs = Math.min(remainingMs, expiresAt - clock.getTime());
  if (validityMs <= 0) {
    return (
      <>
        <Notice tone="warning" icon="time" message={t('till.expired')} />
        <Button size="large" label={t('till.renewCode')} onPress={onRenew} />
      </>
    );
  }
  return (
    <GradientCard>
      <Column gap="xs" align="center">
        <Column role="group" aria-label={t('till.code')}>
          <Text variant="jumbo" color="onAccent" numberOfLines={1} adjustsFontSizeToFit selectable>
            {`${code.slice(0, 4)} ${code.slice(4)}`}
          </Text>
        </Column>
        <Text role="timer" variant="label" color="onAccentMuted">
          {t('till.expiresIn', { time: formatCountdown(validityMs) })}
        </Text>
      </Column>
    </GradientCard>
  );
}

export function PairingButton({ isPaired, disabled }: { isPaired: boolean; disabled: boolean }): ReactNode {
  const { t } = useTranslation('settings');
  const { mutate, data: pairingCode, isPending, reset } = useOwnerMutation(createPairingCode);
  return (
    <>
      <Button
        size="large"
        variant={isPaired ? 'outline' : 'primary'}
        label={t(isPaired ? 'till.pairAnother' : 'till.showCode')}
        disabled={disabled}
        isBusy={isPending}
        onPress={mutate}
      />
      {pairingCode && (
        <Sheet title={t('till.code')} onClose={reset}>
          <Text color="secondary">{t(isPaired ? 'till.replacementHint' : 'till.codeHint')}</Text>
          <PairingCodeView {...pairingCode} onRenew={mutate} />
        </Sheet>
      )}
    </>
  );
}
