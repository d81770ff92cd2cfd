import { useLingui } from '@lingui/react/macro';
import Ban from 'lucide-react-native/icons/ban';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../core/navigation';
import { ExportDataRow } from '../features/accounts/ExportDataRow';
import { AppLockRow } from '../features/app-lock/AppLockRow';
import { SignOutRow } from '../features/auth/SignOutRow';
import { PushRow } from '../features/inbox/PushRow';
import { PageRow } from '../features/pages/PageLinks';
import { Column } from '../ui/Layout';
import { MenuRow } from '../ui/MenuRow';
import { Screen, ScrollBody } from '../ui/Screen';
import { Text } from '../ui/Text';
import { LanguageRow } from './LanguageRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useLingui();
  return (
    <Screen title={t`Settings`}>
      <ScrollBody>
        <SettingsGroup title={t`This device`}>
          <LanguageRow />
          <PushRow />
          <AppLockRow />
        </SettingsGroup>
        <SettingsGroup title={t`Community`}>
          <MenuRow
            icon={ScrollText}
            label={t`Community rules`}
            hasChevron
            onPress={() => navigation.navigate('Rules')}
          />
          <MenuRow
            icon={Ban}
            label={t`Blocked users`}
            hasChevron
            onPress={() => navigation.navigate('BlockedUsers')}
          />
        </SettingsGroup>
        <SettingsGroup title={t`About Atobanashi`}>
          <PageRow name="terms" />
          <PageRow name="privacy" />
          <PageRow name="contact" />
        </SettingsGroup>
        <SettingsGroup title={t`Account`}>
          <ExportDataRow />
          <SignOutRow />
          <MenuRow
            icon={Trash}
            label={t`Delete account`}
            hasChevron
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </SettingsGroup>
      </ScrollBody>
    </Screen>
  );
}

function SettingsGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column>
      <Text role="heading" aria-level={2} variant="label" color="textMuted">
        {title}
      </Text>
      {children}
    </Column>
  );
}
