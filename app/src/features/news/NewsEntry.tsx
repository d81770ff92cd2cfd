import type { NewsItem } from '@atobanashi/contract/features/news';
import type { ReactNode } from 'react';
import { Entry } from '../../ui/content/Entry';
import { Column, layoutStyles, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { NewsByline } from './NewsByline';

interface NewsEntryProps {
  item: NewsItem;
  onPress(): void;
  /** A button at the right. */
  action?: ReactNode;
}

export function NewsEntry({ item, onPress, action }: NewsEntryProps): ReactNode {
  return (
    <Entry>
      <Row gap="sm">
        <Touchable onPress={onPress} style={layoutStyles.flexible}>
          <Column gap="sm">
            <Text variant="heading" numberOfLines={3}>
              {item.headline}
            </Text>
            <NewsByline item={item} />
          </Column>
        </Touchable>
        {action}
      </Row>
    </Entry>
  );
}
