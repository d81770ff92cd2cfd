import type { Unsubscribe } from '../platform';

export function watchKeyPresses(listener: (key: string) => void): Unsubscribe {
  function handleKeyDown({ key, altKey, ctrlKey, metaKey }: KeyboardEvent): void {
    if (!altKey && !ctrlKey && !metaKey) listener(key);
  }
  document.addEventListener('keydown', handleKeyDown);
  return () => document.removeEventListener('keydown', handleKeyDown);
}
