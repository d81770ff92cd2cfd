import { moderationEndpoints, type TargetDetail } from '@atobanashi/contract/features/moderation';
import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useAccount } from '../../core/context';
import { getQueryKey } from '../../core/data/query-client';
import { usePagedQuery } from '../../core/data/use-paged-query';
import { useRootNavigation, type ScreenProps } from '../../core/navigation';
import { PostPlaceholder } from '../../ui/content/PostPlaceholder';
import { EmptyState } from '../../ui/EmptyState';
import { SaveError } from '../../ui/form/SaveError';
import { PagedList } from '../../ui/list/PagedList';
import { Screen } from '../../ui/Screen';
import { useSheet } from '../../ui/sheet/SheetProvider';
import { ActionButton, ActionButtons } from './ActionButtons';
import { MemberActionsSheet } from './MemberActionsSheet';
import { ReportRow } from './ReportRow';
import { ReviewHeader } from './ReviewHeader';
import { SanctionSheet } from './SanctionSheet';
import { useDecision } from './use-decision';

/** One target with its thread, its reports and every action that applies to it. */
export function ReviewScreen({ route: { params: key } }: ScreenProps<'Review'>): ReactNode {
  const { t } = useLingui();
  const { callApi } = useAccount();
  const {
    data: target,
    isFetching,
    error,
    refetch,
  } = useQuery({
    queryKey: getQueryKey(moderationEndpoints.getTarget, key),
    queryFn: () => callApi(moderationEndpoints.getTarget, key),
    gcTime: 0,
  });
  const reports = usePagedQuery(moderationEndpoints.listReports, key, { isPersisted: false });
  const title = t`Review content`;
  if (!target) return <PostPlaceholder title={title} query={{ isFetching, error, refetch }} />;

  const currentText = target.content?.text ?? target.user?.nickname;
  return (
    <Screen title={title} footer={<ReviewActions target={target} />}>
      <PagedList
        query={reports}
        header={<ReviewHeader target={target} />}
        renderItem={(report) => <ReportRow report={report} currentText={currentText} />}
        emptyState={<EmptyState icon={Flag} message={t`No one has reported this.`} />}
        onRefresh={refetch}
      />
    </Screen>
  );
}

function ReviewActions({ target }: { target: TargetDetail }): ReactNode {
  const { t } = useLingui();
  const { openSheet } = useSheet();
  const navigation = useRootNavigation();
  const { mutate, isPending, error } = useDecision([target]);
  const { content, user, isQueued } = target;

  // The other actions stay on this screen, because a suspension or an undo may follow them.
  function dismissReports(): void {
    mutate(
      { action: 'dismiss' },
      { onSuccess: () => navigation.isFocused() && navigation.goBack() },
    );
  }

  return (
    <>
      <SaveError error={error} />
      <ActionButtons>
        {isQueued && (
          <ActionButton label={t`Dismiss`} isDisabled={isPending} onPress={dismissReports} />
        )}
        {content && (isQueued || content.status === 'visible') && (
          <ActionButton
            label={t`Hide`}
            onPress={() =>
              openSheet(<SanctionSheet action="hide" targets={[target]} hasReports={isQueued} />)
            }
          />
        )}
        {!isQueued && content?.status === 'hidden' && (
          <ActionButton
            label={t`Show again`}
            isDisabled={isPending}
            onPress={() => mutate({ action: 'restore' })}
          />
        )}
        {user && (
          <ActionButton
            label={t`Member…`}
            onPress={() => openSheet(<MemberActionsSheet target={target} user={user} />)}
          />
        )}
      </ActionButtons>
    </>
  );
}
