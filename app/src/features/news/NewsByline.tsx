import type { NewsItem } from '@atobanashi/contract/features/news';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Row } from '../../ui/Layout';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';

export function NewsByline({ item }: { item: NewsItem }): ReactNode {
  const { i18n } = useLingui();
  return (
    <Row gap="sm" isWrapping>
      <Tag label={item.sourceName} />
      <Text variant="caption" color="textMuted">
        {i18n.date(item.publishedAt, { year: 'numeric', month: 'short', day: 'numeric' })}
      </Text>
    </Row>
  );
}
