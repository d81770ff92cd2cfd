import type { Author } from '@atobanashi/contract/core/content';
import { blockEndpoints } from '@atobanashi/contract/features/blocks';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useAccount } from '../../core/context';
import { applyBlockChange } from '../../core/data/content-events';
import { usePagedQuery } from '../../core/data/use-paged-query';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Entry } from '../../ui/content/Entry';
import { EmptyState } from '../../ui/EmptyState';
import { SaveError } from '../../ui/form/SaveError';
import { layoutStyles, Row } from '../../ui/Layout';
import { PagedList } from '../../ui/list/PagedList';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toast';
import { OpenHomeButton } from '../content/OpenHomeButton';

export function BlockedUsersScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen title={t`Blocked users`}>
      <PagedList
        query={usePagedQuery(blockEndpoints.listBlockedUsers, {})}
        renderItem={(author) => <BlockedUserRow author={author} />}
        emptyState={
          <EmptyState
            icon={Ban}
            message={t`You haven't blocked anyone. You can block someone from the “…” menu of their post.`}
            action={<OpenHomeButton />}
          />
        }
      />
    </Screen>
  );
}

function BlockedUserRow({ author }: { author: Author }): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const showToast = useToast();
  const { id: userId, nickname } = author;
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => account.callApi(blockEndpoints.unblockUser, { userId }),
    onSuccess() {
      applyBlockChange(account, { userId, isBlocked: false });
      showToast(t`Unblocked ${nickname}`);
    },
  });
  return (
    <Entry>
      <Row gap="md">
        <Avatar author={author} />
        <Text variant="label" style={layoutStyles.flexible}>
          {nickname}
        </Text>
        <Button variant="plain" label={t`Unblock`} isBusy={isPending} onPress={mutate} />
      </Row>
      <SaveError error={error} />
    </Entry>
  );
}
