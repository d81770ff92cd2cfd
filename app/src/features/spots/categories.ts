import { SPOT_CATEGORIES, type SpotCategory } from '@atobanashi/contract/features/spots';
import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { LucideIcon } from 'lucide-react-native';
import Coffee from 'lucide-react-native/icons/coffee';
import FerrisWheel from 'lucide-react-native/icons/ferris-wheel';
import Martini from 'lucide-react-native/icons/martini';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ChipOption } from '../../ui/Chip';

interface CategoryAppearance {
  label: MessageDescriptor;
  icon: LucideIcon;
  /** The background of a white icon, in both themes. */
  color: string;
}

export const CATEGORIES: Record<SpotCategory, CategoryAppearance> = {
  cafe: { label: msg`Café`, icon: Coffee, color: '#94661C' },
  restaurant: { label: msg`Restaurant`, icon: Utensils, color: '#B0533F' },
  activity: { label: msg`Activity`, icon: FerrisWheel, color: '#3F6F96' },
  scenery: { label: msg`Scenery`, icon: Trees, color: '#357766' },
  bar: { label: msg`Bar`, icon: Martini, color: '#6B62A3' },
};

export function getCategoryOptions(i18n: I18n): ChipOption<SpotCategory>[] {
  return SPOT_CATEGORIES.map((value) => ({ value, label: i18n._(CATEGORIES[value].label) }));
}
