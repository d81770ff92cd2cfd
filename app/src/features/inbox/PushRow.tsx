import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAccount, useApp } from '../../core/context';
import type { PushService } from '../../platform/push';
import { Button } from '../../ui/Button';
import { MenuRow } from '../../ui/MenuRow';
import { Sheet } from '../../ui/sheet/Sheet';
import { useSheet } from '../../ui/sheet/SheetProvider';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toast';
import { PushStore } from './push-store';

export function PushRow(): ReactNode {
  const { push } = useApp().platform;
  return push && <PushSetting push={push} />;
}

const PushSetting = observer(function PushSetting({ push }: { push: PushService }): ReactNode {
  const { t } = useLingui();
  const { language } = useApp();
  const store = useAccount().getStore(PushStore);
  const { openSheet, closeSheet } = useSheet();
  const showToast = useToast();

  function showError(): void {
    showToast(t`Couldn't change push notifications. Check your connection and try again.`);
  }

  function openSystemSettings(): void {
    closeSheet();
    store.enablePush(push, language.locale).then(push.openSettings).catch(showError);
  }

  async function togglePush(): Promise<void> {
    if (store.isEnabled) return store.disablePush();
    if (!(await push.requestPermission(t`Inbox`)))
      return openSheet(<PermissionSheet onOpenSettings={openSystemSettings} />);
    await store.enablePush(push, language.locale);
    showToast(t`Notifications never show names or what was written.`);
  }

  const { mutate, isPending } = useMutation({ mutationFn: togglePush, onError: showError });
  const settingLabel = store.isEnabled ? t`On` : t`Off`;
  return (
    <MenuRow
      icon={Bell}
      label={t`Push notifications`}
      value={isPending ? t`Changing…` : settingLabel}
      onPress={() => isPending || mutate()}
    />
  );
});

function PermissionSheet({ onOpenSettings }: { onOpenSettings(): void }): ReactNode {
  const { t } = useLingui();
  return (
    <Sheet title={t`Allow notifications`}>
      <Text color="textMuted">
        {t`This device doesn't allow notifications from this app. Allow them in its settings, then come back.`}
      </Text>
      <Button label={t`Open device settings`} onPress={onOpenSettings} />
    </Sheet>
  );
}
