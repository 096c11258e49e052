import { createContext, type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast, type ToastContent } from '@/components/ui/Toast';
import { SECOND_MS } from '@/domain/time';
import { getErrorMessage } from '@/lib/i18n/errorMessage';

import { useRequiredContext } from './useRequiredContext';

const TOAST_DURATION_MS = 4 * SECOND_MS;
const ACTION_TOAST_DURATION_MS = 8 * SECOND_MS;

interface ToastActions {
  showToast: (message: string, action?: ToastContent['action']) => void;
  /** Shows the user-facing message of a thrown value, as in `promise.catch(showError)`. */
  showError: (error: unknown) => void;
}

const ToastContext = createContext<ToastActions | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [content, setContent] = useState<ToastContent | null>(null);
  const actions = useMemo<ToastActions>(
    () => ({
      showToast: (message, action) => setContent({ message, action }),
      showError: (error) => setContent({ message: getErrorMessage(error) }),
    }),
    [],
  );

  useEffect(() => {
    if (!content) return undefined;
    AccessibilityInfo.announceForAccessibility(content.message);
    const timer = setTimeout(
      () => setContent(null),
      content.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <ToastContext value={actions}>
      {children}
      {content && <Toast {...content} onClose={() => setContent(null)} />}
    </ToastContext>
  );
}

export function useToast(): ToastActions {
  return useRequiredContext(ToastContext, 'ToastProvider');
}
