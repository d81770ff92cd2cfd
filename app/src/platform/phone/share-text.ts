import { Share } from 'react-native';
import type { ShareMethod } from '../platform';

export async function shareText(text: string): Promise<ShareMethod> {
  await Share.share({ message: text });
  return 'shareSheet';
}
