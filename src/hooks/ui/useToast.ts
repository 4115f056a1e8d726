/** Shows a short message for a few seconds. It outlasts the screen that asked for it. */
import { createContext, useContext } from 'react';

export const ToastContext = createContext<(message: string) => void>(() => {
  throw new Error('useToast needs a ToastProvider above it');
});

export const useToast = (): ((message: string) => void) => useContext(ToastContext);
