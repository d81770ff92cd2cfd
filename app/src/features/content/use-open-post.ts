import type { ContentKind } from '@atobanashi/contract/core/content';
import { useRootNavigation } from '../../core/navigation';
import { useOpenSpot } from '../spots/sheet/use-open-spot';

/** Returns a function that opens the detail screen of a post of any kind. */
export function useOpenPost(): (kind: ContentKind, id: string, replyId?: string) => void {
  const navigation = useRootNavigation();
  const openSpot = useOpenSpot();
  return (kind, id, replyId) => {
    if (kind === 'experience') navigation.navigate('Experience', { id, replyId });
    if (kind === 'question') navigation.navigate('Question', { id, replyId });
    if (kind === 'spot') openSpot(id);
  };
}
