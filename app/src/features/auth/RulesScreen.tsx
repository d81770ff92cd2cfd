import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Screen, ScrollBody } from '../../ui/Screen';
import { CommunityRules } from './CommunityRules';

export function RulesScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen title={t`Community rules`}>
      <ScrollBody>
        <CommunityRules />
      </ScrollBody>
    </Screen>
  );
}
