import type { Spot } from '@atobanashi/contract/features/spots';
import { useLingui } from '@lingui/react/macro';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { Row } from '../../ui/Layout';
import { Tag } from '../../ui/Tag';
import { CATEGORIES } from './categories';

export function SpotTags({ spot }: { spot: Spot }): ReactNode {
  const { t } = useLingui();
  return (
    <Row gap="sm" isWrapping>
      <Tag label={t(CATEGORIES[spot.category].label)} />
      {spot.featured && <Tag tone="accent" icon={Crown} label={t`Featured`} />}
      {spot.status === 'hidden' && <Tag tone="danger" icon={EyeOff} label={t`Hidden`} />}
    </Row>
  );
}
