import type { ReactNode } from 'react';

import { ColumnsPage } from './columns-page';
import { ResultPage } from './result-page';
import { StartPage } from './start-page';
import { useStatementImport } from './use-statement-import';

export function ReconciliationScreen(): ReactNode {
  const { step, showStep, pickStatement, submitColumns, ...status } = useStatementImport();
  const showStart = (): void => showStep({ name: 'start' });

  if (step.name === 'start') return <StartPage {...status} onPick={pickStatement} />;
  const { upload } = step;
  if (step.name === 'columns') {
    return (
      <ColumnsPage
        {...status}
        upload={upload}
        onSubmit={(columns) => submitColumns(upload.file, columns)}
        onBack={showStart}
      />
    );
  }
  return (
    <ResultPage
      statement={step.statement}
      onChangeColumns={() => showStep({ name: 'columns', upload })}
      onBack={showStart}
    />
  );
}
