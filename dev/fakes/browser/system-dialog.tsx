import './system-dialog.css';

import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

/** Stands in for a dialog of the operating system. Resolves to the result passed to `close`, or null. */
export function showSystemDialog<Result>(
  title: string,
  renderBody: (close: (result: Result) => void) => ReactNode,
): Promise<Result | null> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  return new Promise((resolve) => {
    function closeDialog(result: Result | null): void {
      root.unmount();
      container.remove();
      resolve(result);
    }
    root.render(
      <dialog
        className="system-dialog"
        aria-label={title}
        ref={(dialog) => dialog?.showModal()}
        onCancel={() => closeDialog(null)}
      >
        <header>
          <h2>{title}</h2>
          <button onClick={() => closeDialog(null)}>Close</button>
        </header>
        {renderBody(closeDialog)}
      </dialog>,
    );
  });
}
