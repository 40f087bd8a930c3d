import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAppStores } from '../hooks/useAppStores';
import type { Toast } from '../stores/ToastStore';

const DURATION_MILLISECONDS: Record<Toast['kind'], number> = {
  success: 3000,
  error: 6000,
};

/** Announces each toast and dismisses it later. Each screen draws it. */
export const ToastTimer = observer(function ToastTimer(): null {
  const { toasts } = useAppStores();
  const toast = toasts.current;
  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => toasts.dismiss(),
      DURATION_MILLISECONDS[toast.kind],
    );
    return () => clearTimeout(timer);
  }, [toast, toasts]);
  return null;
});
