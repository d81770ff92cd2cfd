import { newsEndpoints, type NewsItem } from '@atobanashi/contract/features/news';
import { useLingui } from '@lingui/react/macro';
import { useAccount } from '../../../core/context';
import { invalidateEndpoints } from '../../../core/data/query-client';
import { ConfirmSheet } from '../../../ui/sheet/ConfirmSheet';
import { useSheet } from '../../../ui/sheet/SheetProvider';

interface NewsActions {
  invalidateLists(): void;
  confirmDiscard(item: NewsItem, onDiscarded?: () => void): void;
}

export function useNewsActions(): NewsActions {
  const { t } = useLingui();
  const account = useAccount();
  const { openSheet } = useSheet();

  function invalidateLists(): void {
    invalidateEndpoints(account, [newsEndpoints.listNews, newsEndpoints.listEditableNews]);
  }

  function confirmDiscard({ id, headline }: NewsItem, onDiscarded?: () => void): void {
    openSheet(
      <ConfirmSheet
        title={t`Discard this article?`}
        message={t`“${headline}” will be deleted, and no feed will bring it back.`}
        confirmLabel={t`Discard`}
        onConfirm={async () => {
          await account.callApi(newsEndpoints.deleteNews, { id });
          invalidateLists();
          onDiscarded?.();
        }}
      />,
    );
  }

  return { invalidateLists, confirmDiscard };
}
