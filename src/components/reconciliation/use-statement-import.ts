import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UPLOAD_OPTIONS } from '@/api/client';
import { getErrorBody } from '@/api/errors';
import {
  type ErrorCode,
  type ParsedStatement,
  parseStatement,
  type StatementColumns,
  type UnreadableRow,
} from '@/api/generated';
import { importStatement } from '@/db/repositories/reconciliation';
import { identifyCredits } from '@/domain/reconciliation/credits';
import type { Statement } from '@/domain/reconciliation/pairs';
import { getErrorMessage } from '@/feedback/error-message';
import { useRuntime, useServices } from '@/hooks/use-runtime';
import { useShop } from '@/hooks/use-shop';
import type { PickedFile } from '@/platform/services';

/** The server's limit, checked here too so that a large file is refused without being uploaded. */
const MAX_BYTE_COUNT = 10 * 1024 * 1024;

export interface StatementUpload extends ParsedStatement {
  file: PickedFile;
}

export interface ImportedStatement extends Statement {
  importId: string;
  unreadableRows: UnreadableRow[];
}

type ImportStep =
  | { name: 'start'; refusalCode?: ErrorCode }
  | { name: 'columns'; upload: StatementUpload }
  | { name: 'result'; upload: StatementUpload; statement: ImportedStatement };

interface StatementImport {
  step: ImportStep;
  isPending: boolean;
  errorMessage: string | undefined;
  showStep(step: ImportStep): void;
  pickStatement(): void;
  submitColumns(file: PickedFile, columns: StatementColumns): void;
}

/** The statement stays in memory only. What is saved is the confirmation of each matched entry. */
export function useStatementImport(): StatementImport {
  const { t } = useTranslation('reconciliation');
  const { getClient, performAction } = useRuntime();
  const { pickers, files, crypto } = useServices();
  const { member } = useShop();
  const [step, setStep] = useState<ImportStep>({ name: 'start' });
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (loadStep: () => Promise<ImportStep>) => loadStep(),
    onSuccess: (nextStep) => setStep(nextStep),
  });

  async function importFile(file: PickedFile, query?: StatementColumns): Promise<ImportStep> {
    const body = { statement: await files.createUploadPart(file) };
    const { data } = await parseStatement({ client: getClient('device'), query, body, ...UPLOAD_OPTIONS });
    const upload = { ...data, file };
    if (data.contents === null) return { name: 'columns', upload };
    const { period, credits, unreadableRows } = data.contents;
    if (period === null) {
      return unreadableRows.length > 0 || query
        ? { name: 'columns', upload }
        : { name: 'start', refusalCode: 'statement_empty' };
    }
    const statement = {
      importId: crypto.createId(),
      period,
      credits: identifyCredits(credits),
      unreadableRows,
    };
    performAction(member, (context) => importStatement(context, statement));
    return { name: 'result', upload, statement };
  }

  async function importPickedFile(): Promise<ImportStep> {
    setStep({ name: 'start' });
    const file = await pickers.pickDocument();
    if (file === null) return { name: 'start' };
    if ((file.byteCount ?? 0) > MAX_BYTE_COUNT) return { name: 'start', refusalCode: 'statement_too_large' };
    return importFile(file);
  }

  const messagesByCode: Partial<Record<ErrorCode, string>> = t('refusals', { returnObjects: true });
  const code = getErrorBody(error)?.code ?? (step.name === 'start' ? step.refusalCode : undefined);
  return {
    step,
    isPending,
    errorMessage: (code && messagesByCode[code]) ?? (error ? getErrorMessage(error) : undefined),
    showStep: (nextStep) => {
      reset();
      setStep(nextStep);
    },
    pickStatement: () => mutate(importPickedFile),
    submitColumns: (file, columns) => mutate(() => importFile(file, columns)),
  };
}
