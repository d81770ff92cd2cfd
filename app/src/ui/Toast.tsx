import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRequiredContext } from '../core/context';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { COLUMN_WIDTH, RADIUS, RAISED_SHADOW, SPACE } from './tokens';

const TOAST_DURATION_MS = 4000;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that shows a short message. An open sheet covers it, so sheets show errors inline. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string }>();

  const showToast = useCallback((message: string) => {
    setToast({ message });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {/* At the top, where no keyboard covers it. */}
      <View role="status" style={[styles.region, { top: insets.top + SPACE.sm }]}>
        {toast && (
          <View style={styles.toast}>
            <Text variant="label" color="background">
              {toast.message}
            </Text>
          </View>
        )}
      </View>
    </ToastContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  region: {
    position: 'absolute',
    left: SPACE.page,
    right: SPACE.page,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: COLUMN_WIDTH,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.text,
    boxShadow: RAISED_SHADOW,
  },
}));
