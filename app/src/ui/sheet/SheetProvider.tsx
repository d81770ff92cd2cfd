import { useLingui } from '@lingui/react/macro';
import { NavigationContainerRefContext } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import { Keyboard, Modal } from 'react-native';
import { useRequiredContext } from '../../core/context';
import { useReducedMotion } from '../use-reduced-motion';

interface SheetControls {
  /** Shows `content`, which renders a `Sheet`, in place of any open sheet. */
  openSheet(content: ReactNode): void;
  closeSheet(): void;
}

const SheetContext = createContext<SheetControls | null>(null);

export function useSheet(): SheetControls {
  return useRequiredContext(SheetContext, 'SheetContext');
}

interface SheetProviderProps {
  /** A sheet is dropped when this value changes, so that none outlives the account that opened it. */
  scope: unknown;
  /** Wraps each sheet inside the modal, which no view outside it can cover. */
  Guard: ComponentType<{ children: ReactNode }>;
  children: ReactNode;
}

/** Hosts every sheet in one modal, because iOS cannot present a modal while it dismisses another. */
export function SheetProvider({ scope, Guard, children }: SheetProviderProps): ReactNode {
  const { t } = useLingui();
  const isMotionReduced = useReducedMotion();
  const navigation = useContext(NavigationContainerRefContext);
  const [sheet, setSheet] = useState<{ content: ReactNode; scope: unknown; routeKey?: string }>();
  const controls = useMemo<SheetControls>(
    () => ({
      openSheet(content) {
        // `KeyboardAvoidingView` ignores a keyboard that opened before it mounted.
        Keyboard.dismiss();
        setSheet({ content, scope, routeKey: navigation?.getCurrentRoute()?.key });
      },
      closeSheet: () => setSheet(undefined),
    }),
    [navigation, scope],
  );

  // The browser's Back button and a deep link change the screen beneath an open sheet.
  useEffect(
    () =>
      navigation?.addListener('state', () => {
        const routeKey = navigation.getCurrentRoute()?.key;
        setSheet((current) => (current?.routeKey === routeKey ? current : undefined));
      }),
    [navigation],
  );

  return (
    <SheetContext value={controls}>
      {children}
      {sheet && sheet.scope === scope && (
        <Modal
          aria-label={t`Sheet`}
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          animationType={isMotionReduced ? 'none' : 'fade'}
          onRequestClose={controls.closeSheet}
        >
          <Guard>{sheet.content}</Guard>
        </Modal>
      )}
    </SheetContext>
  );
}
