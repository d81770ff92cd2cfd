import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState } from '../../../ui/EmptyState';
import { describeError } from '../../../ui/error-messages';
import { IconButton } from '../../../ui/IconButton';
import { Divider, layoutStyles, Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { useToast } from '../../../ui/Toast';
import { SPACE } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';

interface OrderedItem {
  id: string;
  order: number;
  text: string;
  textEn: string;
}

interface OrderedListProps {
  items: OrderedItem[];
  /** Explains the list, above its first row. */
  hint: string;
  onOpen(id: string): void;
  onMove(move: { id: string; order: number }): Promise<void>;
}

/** Rows in both languages, side by side if there is room, with buttons that reorder them. */
export function OrderedList({ items, hint, onOpen, onMove }: OrderedListProps): ReactNode {
  const { t } = useLingui();
  const showToast = useToast();
  const { mutate: moveItem, isPending } = useMutation({
    mutationFn: onMove,
    onError: (error) => showToast(t(describeError(error))),
  });

  function renderRow({ id, order, text, textEn }: OrderedItem): ReactElement {
    return (
      <Row role="article" style={styles.row}>
        <Text variant="caption" color="textMuted" style={styles.order}>
          {order}
        </Text>
        <Touchable onPress={() => onOpen(id)} style={layoutStyles.flexible}>
          <Row isWrapping style={styles.languages}>
            <Text style={styles.language}>{text}</Text>
            <Text variant="caption" color="textMuted" style={styles.language}>
              {textEn || t`No English version`}
            </Text>
          </Row>
        </Touchable>
        <IconButton
          icon={ArrowUp}
          label={t`Move up`}
          isDisabled={isPending || order === 1}
          onPress={() => moveItem({ id, order: order - 1 })}
        />
        <IconButton
          icon={ArrowDown}
          label={t`Move down`}
          isDisabled={isPending || order === items.length}
          onPress={() => moveItem({ id, order: order + 1 })}
        />
      </Row>
    );
  }

  return (
    <FlatList
      data={items}
      renderItem={({ item }) => renderRow(item)}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <Text variant="caption" color="textMuted" style={styles.hint}>
          {hint}
        </Text>
      }
      ListEmptyComponent={
        <EmptyState
          icon={MessagesSquare}
          message={t`Nothing here yet. Press + to add the first.`}
        />
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // Lets the last row scroll clear of the floating button.
  content: { paddingBottom: 96 },
  hint: { paddingHorizontal: SPACE.page, paddingVertical: SPACE.sm },
  row: { paddingLeft: SPACE.page, paddingRight: SPACE.sm, paddingVertical: SPACE.md },
  order: { minWidth: 28 },
  languages: { columnGap: SPACE.xl },
  language: { flexBasis: 320, flexGrow: 1, flexShrink: 1 },
});
