import {
  QUESTION_CATEGORIES,
  type QuestionCategory,
} from '@atobanashi/contract/features/questions';
import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { ChipOption } from '../../ui/Chip';

export const CATEGORY_LABELS: Record<QuestionCategory, MessageDescriptor> = {
  approach: msg`Approach`,
  messaging: msg`Messaging`,
  apps: msg`Apps`,
  safety: msg`Safety`,
  other: msg`Other`,
};

export function getCategoryOptions(i18n: I18n): ChipOption<QuestionCategory>[] {
  return QUESTION_CATEGORIES.map((value) => ({ value, label: i18n._(CATEGORY_LABELS[value]) }));
}
