import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';

import { PinPad, type PinPadProps } from './pin-pad';

interface NewPinPadProps {
  title: string;
  hint: string;
  /** A rejection is shown on the pad, and the user starts again. */
  onChosen: (pin: string) => Promise<unknown>;
}

/** Asks for a new PIN twice. */
export function NewPinPad({ title, hint, onChosen }: NewPinPadProps): ReactNode {
  const { t } = useTranslation('auth');
  const [firstPin, setFirstPin] = useState<string | null>(null);

  const submitPin: PinPadProps['onSubmit'] = async (pin) => {
    if (firstPin === null) {
      setFirstPin(pin);
      return { outcome: 'accepted' };
    }
    try {
      if (pin !== firstPin) return { outcome: 'mismatch' };
      await onChosen(pin);
      return { outcome: 'accepted' };
    } finally {
      setFirstPin(null);
    }
  };

  return (
    <Column gap="xl" justify="center" grow>
      <Text role="heading" variant="headline" align="center">
        {firstPin === null ? title : t('newPin.repeat')}
      </Text>
      <PinPad hint={firstPin === null ? hint : t('newPin.repeatHint')} onSubmit={submitPin} />
    </Column>
  );
}
