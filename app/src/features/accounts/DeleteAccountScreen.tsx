import type { PostsChoice } from '@atobanashi/contract/features/accounts';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Info from 'lucide-react-native/icons/info';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useApp } from '../../core/context';
import { Button } from '../../ui/Button';
import { ChipGroup } from '../../ui/Chip';
import { Column } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { Screen, ScrollBody } from '../../ui/Screen';
import { ConfirmSheet } from '../../ui/sheet/ConfirmSheet';
import { useSheet } from '../../ui/sheet/SheetProvider';
import { Text } from '../../ui/Text';
import { PageRow } from '../pages/PageLinks';
import { ExportDataRow } from './ExportDataRow';

const CONSEQUENCE_BY_CHOICE = {
  keep: msg`Your posts, replies and spots stay under "Deleted user". You won't be able to edit or delete them later.`,
  delete: msg`Your posts, replies and spots are erased. A spot that others have commented on stays, without your name.`,
};

export const DeleteAccountScreen = observer(function DeleteAccountScreen(): ReactNode {
  const { t } = useLingui();
  const { session } = useApp();
  const { openSheet } = useSheet();
  // No default, because neither choice can be undone.
  const [posts, setPosts] = useState<PostsChoice>();

  function confirmDeletion(choice: PostsChoice): void {
    openSheet(
      <ConfirmSheet
        title={t`Delete your account for good?`}
        message={t(CONSEQUENCE_BY_CHOICE[choice])}
        confirmLabel={t`Delete for good`}
        onConfirm={() => session.deleteAccount(choice)}
      />,
    );
  }

  return (
    <Screen
      title={t`Delete account`}
      footer={
        <Button
          variant="danger"
          label={t`Delete my account`}
          isDisabled={!posts}
          onPress={() => posts && confirmDeletion(posts)}
        />
      }
    >
      <ScrollBody>
        <Text>
          {t`Your e-mail address, nickname, MBTI, avatar, reactions and blocked list are erased, and you are signed out on every device. This can't be undone.`}
        </Text>
        {session.account?.user.status === 'suspended' && (
          <Notice
            icon={Info}
            message={t`If you sign up again with the same address within a year, the suspension continues.`}
          />
        )}
        <Column gap="sm">
          <Text role="heading" aria-level={2} variant="heading">
            {t`What should happen to your posts?`}
          </Text>
          <ChipGroup<PostsChoice>
            label={t`What should happen to your posts?`}
            options={[
              { value: 'keep', label: t`Keep my posts` },
              { value: 'delete', label: t`Delete my posts too` },
            ]}
            value={posts}
            onChange={setPosts}
          />
          <Text aria-live="polite" color="textMuted">
            {posts
              ? t(CONSEQUENCE_BY_CHOICE[posts])
              : t`They can stay without your name to help the next reader, or be erased with your account. Choose one to continue.`}
          </Text>
        </Column>
        <Column>
          <ExportDataRow />
          <PageRow name="delete-account" />
        </Column>
      </ScrollBody>
    </Screen>
  );
});
