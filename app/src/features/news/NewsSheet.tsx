import type { NewsItem } from '@atobanashi/contract/features/news';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Column } from '../../ui/Layout';
import { Sheet } from '../../ui/sheet/Sheet';
import { Text } from '../../ui/Text';
import { NewsByline } from './NewsByline';
import { ReadOriginalButton } from './ReadOriginalButton';

export function NewsSheet({ item }: { item: NewsItem }): ReactNode {
  const { t } = useLingui();
  const { hostname } = new URL(item.url);
  return (
    <Sheet
      title={t`Summary`}
      footer={
        <>
          <ReadOriginalButton url={item.url} />
          <Text variant="caption" color="textMuted" isCentered>
            {t`Opens ${hostname} in your browser`}
          </Text>
        </>
      }
    >
      <Column gap="sm">
        <Text role="heading" aria-level={2} variant="title">
          {item.headline}
        </Text>
        <NewsByline item={item} />
      </Column>
      <Text selectable>{item.summary}</Text>
    </Sheet>
  );
}
