import { createRoot } from 'react-dom/client';
import type { Dialogs } from '../../src/services/Services';
import './dialogs.css';

interface DialogOptions {
  className: 'alert' | 'action-sheet';
  title: string;
  message?: string;
  labels: string[];
  cancelLabel: string;
  isDestructive?: boolean;
}

/** Resolves to the index in `labels`, or null if cancelled. */
function showDialog(options: DialogOptions): Promise<number | null> {
  const { className, title, message, labels, cancelLabel, isDestructive } = options;
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  return new Promise((resolve) => {
    function removeDialog({ returnValue }: HTMLDialogElement): void {
      root.unmount();
      container.remove();
      resolve(returnValue === '' ? null : Number(returnValue));
    }
    root.render(
      <dialog
        ref={(dialog) => dialog?.showModal()}
        className={className}
        aria-label={title}
        onClose={(event) => removeDialog(event.currentTarget)}
      >
        <header>
          <h2>{title}</h2>
          {message}
        </header>
        <form method="dialog">
          {labels.map((label, index) => (
            <button key={index} value={index} data-destructive={isDestructive}>
              {label}
            </button>
          ))}
          <button>{cancelLabel}</button>
        </form>
      </dialog>,
    );
  });
}

/** iOS alerts and action sheets, drawn with the browser's `dialog` element. */
export const dialogs: Dialogs = {
  showAlert: async (options) => {
    await showDialog({ ...options, className: 'alert', labels: [], cancelLabel: 'OK' });
  },
  confirmAction: async ({ confirmLabel, cancelLabel = 'Cancel', ...options }) =>
    (await showDialog({ ...options, className: 'alert', labels: [confirmLabel], cancelLabel })) !==
    null,
  chooseOption: (options) =>
    showDialog({ ...options, className: 'action-sheet', cancelLabel: 'Cancel' }),
};
