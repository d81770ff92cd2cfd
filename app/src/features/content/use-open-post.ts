import type { ContentKind } from '@atobanashi/contract/core/content';
import { useRootNavigation } from '../../core/navigation';

/** Returns a function that opens the detail screen of a post of any kind. */
export function useOpenPost(): (kind: ContentKind, id: string) => void {
  const navigation = useRootNavigation();
  return (kind, id) => {
    if (kind === 'experience') navigation.navigate('Experience', { id });
    if (kind === 'question') navigation.navigate('Question', { id });
  };
}
