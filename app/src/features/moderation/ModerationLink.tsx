import { useLingui } from '@lingui/react/macro';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAccount } from '../../core/context';
import { useRootNavigation } from '../../core/navigation';
import { Column, layoutStyles } from '../../ui/Layout';
import { MenuRow } from '../../ui/MenuRow';
import { useQueueBadge } from './use-queue-badge';

/** The link from My page to the moderation screen. Renders nothing for other members. */
export const ModerationLink = observer(function ModerationLink(): ReactNode {
  const { t } = useLingui();
  const { isModerator } = useAccount();
  const navigation = useRootNavigation();
  const count = useQueueBadge();
  if (!isModerator) return null;
  return (
    <Column style={layoutStyles.pageMargins}>
      <MenuRow
        icon={ShieldCheck}
        label={t`Moderation`}
        value={count && t`${count} waiting`}
        hasChevron
        onPress={() => navigation.navigate('Moderation')}
      />
    </Column>
  );
});
