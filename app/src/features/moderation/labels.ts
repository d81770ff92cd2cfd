import type { LogAction, LogTargetType } from '@atobanashi/contract/features/moderation';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

export const TARGET_TYPE_LABELS: Record<LogTargetType, MessageDescriptor> = {
  experience: msg`Experience`,
  reply: msg`Reply`,
  question: msg`Question`,
  spot: msg`Spot`,
  spotComment: msg`Spot comment`,
  user: msg`Member`,
  news: msg`News`,
  talkGenre: msg`Talk genre`,
  talkTopic: msg`Talk topic`,
};

/** Each action once it is done, for the log and for confirmations. */
export const OUTCOME_LABELS: Record<LogAction, MessageDescriptor> = {
  dismiss: msg`Reports dismissed`,
  hide: msg`Content hidden`,
  restore: msg`Content restored`,
  suspend: msg`Member suspended`,
  unsuspend: msg`Suspension lifted`,
  resetNickname: msg`Nickname reset`,
  resetAvatar: msg`Avatar reset`,
  autoHide: msg`Content hidden automatically`,
  dismissReporter: msg`One reporter's reports dismissed`,
  grantModerator: msg`Moderator role granted`,
  revokeModerator: msg`Moderator role revoked`,
  create: msg`Item created`,
  edit: msg`Item edited`,
  delete: msg`Item deleted`,
  publish: msg`Item published`,
  unpublish: msg`Item unpublished`,
  reorder: msg`Order changed`,
  feature: msg`Spot featured`,
  unfeature: msg`Spot no longer featured`,
};
