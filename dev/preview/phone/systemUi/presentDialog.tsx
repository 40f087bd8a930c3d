import type { ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';

/**
 * Shows system UI above the app and its modals, and resolves with the value
 * passed to `close`. Escape resolves with undefined.
 */
export function presentDialog<Result>(
  label: string,
  renderContent: (close: (result: Result) => void) => ReactNode,
): Promise<Result | undefined> {
  return new Promise((resolve) => {
    const dialog = document.createElement('dialog');
    const root = createRoot(dialog);

    function close(result?: Result): void {
      root.unmount();
      dialog.close();
      dialog.remove();
      resolve(result);
    }

    dialog.className = 'system-dialog';
    dialog.setAttribute('aria-label', label);
    dialog.addEventListener('cancel', () => close());
    document.body.append(dialog);
    flushSync(() => root.render(renderContent(close)));
    dialog.showModal();
    // Otherwise the first button is focused and shows a focus ring.
    dialog.focus();
  });
}
