import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberPinPad } from '@/components/auth/member-pin-pad';
import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { isOwner } from '@/domain/permissions';
import { answerPrompt, type Prompt, usePromptStore } from '@/feedback/prompts';
import { useShop } from '@/hooks/use-shop';

function OwnerPinApproval(): ReactNode {
  const { t } = useTranslation('auth');
  const owners = useShop().members.filter((member) => isOwner(member) && member.active);
  const [selectedId, setSelectedId] = useState<string>();
  const owner = owners.find(({ id }) => id === selectedId) ?? owners[0];
  if (!owner) return null;
  return (
    <>
      {owners.length > 1 && (
        <ChipGroup
          label={t('approval.owner')}
          options={owners.map(({ id, name }) => ({ value: id, label: name }))}
          value={owner.id}
          onChange={setSelectedId}
        />
      )}
      <MemberPinPad
        key={owner.id}
        isCompact
        member={owner}
        hint={t('approval.hint', { name: owner.name })}
        onAccepted={() => answerPrompt(owner.id)}
      />
    </>
  );
}

function refusePrompt(): void {
  answerPrompt(null);
}

function PromptControls({ prompt }: { prompt: Prompt }): ReactNode {
  const { t } = useTranslation();
  const { member } = useShop();
  const acceptPrompt = (): void => answerPrompt(member.id);

  if (prompt.needsOwner && !isOwner(member)) return <OwnerPinApproval />;
  if (prompt.needsPin)
    return <MemberPinPad isCompact member={member} hint={prompt.confirmLabel} onAccepted={acceptPrompt} />;
  return (
    <Column gap="sm">
      <Button
        variant={prompt.isDestructive ? 'danger' : 'primary'}
        label={prompt.confirmLabel}
        onPress={acceptPrompt}
      />
      <Button variant="outline" label={prompt.cancelLabel ?? t('actions.cancel')} onPress={refusePrompt} />
    </Column>
  );
}

export function PromptHost(): ReactNode {
  const prompt = usePromptStore((state) => state.prompt);
  if (prompt === null) return null;
  return (
    <Sheet key={prompt.title} title={prompt.title} onClose={refusePrompt}>
      {prompt.needsOwner ? (
        <Notice tone="warning" message={prompt.message} />
      ) : (
        <Text color="secondary">{prompt.message}</Text>
      )}
      <PromptControls prompt={prompt} />
    </Sheet>
  );
}
