import { useTranslation } from 'react-i18next';

import type { WriteContext } from '@/db/context';
import { showToast } from '@/feedback/toast';
import { useLocalMutation } from '@/hooks/use-local-mutation';

export function useDecision<Input = void>(
  write: (context: WriteContext, input: Input) => void,
): (input: Input) => void {
  const { t } = useTranslation('review');
  return useLocalMutation(write, () => showToast(t('saved')));
}
