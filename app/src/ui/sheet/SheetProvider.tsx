import { useLingui } from '@lingui/react/macro';
import { createContext, useMemo, useState, type ComponentType, type ReactNode } from 'react';
import { Modal } from 'react-native';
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
  const [sheet, setSheet] = useState<{ content: ReactNode; scope: unknown }>();
  const controls = useMemo<SheetControls>(
    () => ({
      openSheet: (content) => setSheet({ content, scope }),
      closeSheet: () => setSheet(undefined),
    }),
    [scope],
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
