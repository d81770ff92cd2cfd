import { accountEndpoints } from '@atobanashi/contract/features/accounts';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useAccount, useApp } from '../../core/context';
import { Button } from '../../ui/Button';
import { SaveError } from '../../ui/form/SaveError';
import { MenuRow } from '../../ui/MenuRow';
import { Sheet } from '../../ui/sheet/Sheet';
import { useSheet } from '../../ui/sheet/SheetProvider';
import { Text } from '../../ui/Text';

const FILE_NAME = 'atobanashi-data.json';

export function ExportDataRow(): ReactNode {
  const { t } = useLingui();
  const { openSheet } = useSheet();
  return (
    <MenuRow icon={Download} label={t`Export my data`} onPress={() => openSheet(<ExportSheet />)} />
  );
}

function ExportSheet(): ReactNode {
  const { t } = useLingui();
  const { platform } = useApp();
  const { callApi } = useAccount();
  const { closeSheet } = useSheet();
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const data = await callApi(accountEndpoints.exportData, {});
      await platform.saveJsonFile(FILE_NAME, JSON.stringify(data, null, 2));
    },
  });
  return (
    <Sheet title={t`Export my data`}>
      <Text color="textMuted">
        {t`One JSON file with your profile, posts, replies, reactions, blocks and reports. It includes your e-mail address, so keep it where only you can open it.`}
      </Text>
      <SaveError error={error} fallback={msg`Couldn't export your data. Please try again.`} />
      <Button
        icon={Download}
        label={t`Save the file`}
        isBusy={isPending}
        onPress={() => mutate(undefined, { onSuccess: closeSheet })}
      />
    </Sheet>
  );
}
