import type { InboxEntry } from '@atobanashi/contract/features/inbox';
import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Eraser from 'lucide-react-native/icons/eraser';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';

interface EntryPresentation {
  headline: MessageDescriptor;
  /** Without an icon, the row shows the author's avatar. */
  icon?: LucideIcon;
  /** Without a screen, the row opens the entry's post. */
  screen?: 'Rules' | 'EditProfile';
}

export function getEntryPresentation(entry: InboxEntry): EntryPresentation {
  const { reactionCount = 0 } = entry;
  const nickname = entry.author?.nickname;
  switch (entry.kind) {
    case 'reply':
      return {
        headline: nickname
          ? msg`${nickname} replied to your experience`
          : msg`Your experience got a reply`,
      };
    case 'answer':
      return {
        headline: nickname
          ? msg`${nickname} answered your question`
          : msg`Your question got an answer`,
      };
    case 'helpful':
      return { headline: msg`Your answer was marked helpful`, icon: Award };
    case 'reaction':
      return {
        headline: msg({
          message: plural(reactionCount, {
            one: 'Your experience got # reaction',
            other: 'Your experience got # reactions',
          }),
        }),
        icon: Sparkles,
      };
    case 'autoHidden':
      return { headline: msg`Your post is hidden until a moderator reviews it`, icon: EyeOff };
    case 'hidden':
      return { headline: msg`A moderator hid your post`, icon: EyeOff };
    case 'restored':
      return { headline: msg`Your post is visible again`, icon: Eye };
    case 'suspended':
      return { headline: msg`Your account was suspended`, icon: CirclePause, screen: 'Rules' };
    case 'unsuspended':
      return { headline: msg`Your suspension was lifted`, icon: ShieldCheck, screen: 'Rules' };
    case 'nicknameReset':
      return {
        headline: msg`A moderator reset your nickname`,
        icon: Eraser,
        screen: 'EditProfile',
      };
    case 'avatarReset':
      return {
        headline: msg`A moderator removed your avatar`,
        icon: ImageOff,
        screen: 'EditProfile',
      };
    case 'reportReviewed':
      return {
        headline: msg`A moderator reviewed your report. Thank you.`,
        icon: ShieldCheck,
        screen: 'Rules',
      };
  }
}
