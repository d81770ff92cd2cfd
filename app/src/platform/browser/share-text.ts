import { copyText } from '../common/clipboard';
import type { ShareMethod } from '../platform';

export async function shareText(text: string): Promise<ShareMethod> {
  if (!('share' in navigator)) {
    await copyText(text);
    return 'clipboard';
  }
  await navigator.share({ text }).catch((error: DOMException) => {
    // Closing the share sheet is no failure.
    if (error.name !== 'AbortError') throw error;
  });
  return 'shareSheet';
}
