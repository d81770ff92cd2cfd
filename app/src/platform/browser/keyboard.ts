import type { Unsubscribe } from '../platform';

export function watchKeyPresses(listener: (key: string) => void): Unsubscribe {
  function handleKeyDown({ key, altKey, ctrlKey, metaKey }: KeyboardEvent): void {
    if (!altKey && !ctrlKey && !metaKey) listener(key);
  }
  document.addEventListener('keydown', handleKeyDown);
  return () => document.removeEventListener('keydown', handleKeyDown);
}

/** react-native-web presses only buttons with Space, and leaves Enter on a link to an `href`. */
const CONTROL_SELECTOR_BY_KEY: Record<string, string> = {
  ' ': '[role=radio], [role=checkbox], [role=switch], [role=tab]',
  Enter: '[role=link]:not([href])',
};

const FOCUS_STEP_BY_KEY: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

/** Selects nothing, because a selection may close its sheet or load a list. */
function moveFocus(control: HTMLElement, step: number): void {
  const group = control.closest('[role=radiogroup], [role=tablist]');
  const options = Array.from(group?.querySelectorAll<HTMLElement>(`[role=${control.role}]`) ?? []);
  options.at((options.indexOf(control) + step) % options.length)?.focus();
}

function handleControlKey(event: KeyboardEvent): void {
  const { key, target, repeat, altKey, ctrlKey, metaKey } = event;
  if (!(target instanceof HTMLElement) || altKey || ctrlKey || metaKey) return;
  const controlSelector = CONTROL_SELECTOR_BY_KEY[key];
  const focusStep = FOCUS_STEP_BY_KEY[key];
  if (controlSelector && target.matches(controlSelector)) {
    event.preventDefault();
    if (!repeat) target.click();
  } else if (focusStep && target.matches('[role=radio], [role=tab]')) {
    event.preventDefault();
    moveFocus(target, focusStep);
  }
}

/** Gives controls the keys that their ARIA roles promise. */
export function enableControlKeys(): void {
  // In the capture phase, because `Pressable` stops the propagation of Enter.
  document.addEventListener('keydown', handleControlKey, { capture: true });
}
