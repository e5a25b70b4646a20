import { useCallback, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo } from 'react-native';

import { requiredContext } from '@/lib/requiredContext';

interface ToastOptions {
  action?: { label: string; onPress(): void };
  /** Stays until dismissed, also past other toasts. */
  lasting?: boolean;
}

interface ToastBoard {
  toast?: ToastOptions & { message: string };
  dismiss(): void;
  /** Modals cover what is under them, so the outlet mounted last shows the toast. */
  topOutlet?: string;
  addOutlet(id: string): () => void;
}

type ShowToast = (message: string, options?: ToastOptions) => void;

const [ShowContext, useToast] = requiredContext<ShowToast>('ToastProvider');
const [BoardContext, useToastBoard] = requiredContext<ToastBoard>('ToastProvider');
export { useToast, useToastBoard };

const READING_MS = 5000;
const ACTING_MS = 9000;

export function ToastProvider({ children }: PropsWithChildren) {
  const [toasts, setToasts] = useState<NonNullable<ToastBoard['toast']>[]>([]);
  const [outlets, setOutlets] = useState<string[]>([]);
  const [toast] = toasts;

  const show = useCallback<ShowToast>((message, options) => {
    AccessibilityInfo.announceForAccessibility(message);
    setToasts((earlier) => [
      { message, ...options },
      ...earlier.filter((one) => one.lasting && one.message !== message),
    ]);
  }, []);
  const dismiss = useCallback(() => setToasts((all) => all.slice(1)), []);
  const addOutlet = useCallback((id: string) => {
    setOutlets((ids) => [id, ...ids]);
    return () => setOutlets((ids) => ids.filter((other) => other !== id));
  }, []);

  useEffect(() => {
    if (!toast || toast.lasting) return;
    const timer = setTimeout(dismiss, toast.action ? ACTING_MS : READING_MS);
    return () => clearTimeout(timer);
  }, [toast, dismiss]);

  const board = useMemo(
    () => ({ toast, dismiss, topOutlet: outlets[0], addOutlet }),
    [toast, dismiss, outlets, addOutlet],
  );

  return (
    <ShowContext value={show}>
      <BoardContext value={board}>{children}</BoardContext>
    </ShowContext>
  );
}
