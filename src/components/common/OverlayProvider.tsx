import type { PropsWithChildren } from 'react';

import { ConfirmationProvider } from './ConfirmationProvider';
import { ToastProvider } from './ToastProvider';

/** Hosts sheets, confirmations and toasts above the screens in `children`. */
export function OverlayProvider({ children }: PropsWithChildren) {
  return (
    <ToastProvider>
      <ConfirmationProvider>{children}</ConfirmationProvider>
    </ToastProvider>
  );
}
