/** Questions that code can await. `PromptHost` shows the open one as a sheet. */
import { create } from 'zustand';

export interface PromptOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The current member confirms by entering their PIN, and `confirmLabel` is the hint of the PIN pad. */
  needsPin?: boolean;
}

export interface Prompt extends PromptOptions {
  needsOwner: boolean;
  /** Takes the id of the member who agreed, or null for a refusal. */
  resolve(memberId: string | null): void;
}

export const usePromptStore = create<{ prompt: Prompt | null }>(() => ({ prompt: null }));

export function answerPrompt(memberId: string | null): void {
  usePromptStore.getState().prompt?.resolve(memberId);
  usePromptStore.setState({ prompt: null });
}

function openPrompt(options: PromptOptions, needsOwner: boolean): Promise<string | null> {
  answerPrompt(null);
  return new Promise((resolve) => usePromptStore.setState({ prompt: { ...options, needsOwner, resolve } }));
}

export async function requestConfirmation(options: PromptOptions): Promise<boolean> {
  return (await openPrompt(options, false)) !== null;
}

/** An owner confirms; in a staff session, an owner enters their PIN. Resolves to that owner's id, or null. */
export function requestOwnerApproval(options: PromptOptions): Promise<string | null> {
  return openPrompt(options, true);
}
