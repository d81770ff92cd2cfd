import type { QueueItem } from '@atobanashi/contract/features/moderation';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRootNavigation } from '../../core/navigation';
import { Avatar } from '../../ui/Avatar';
import { Entry } from '../../ui/content/Entry';
import { REASON_LABELS } from '../../ui/content/reason-labels';
import { formatRelativeTime } from '../../ui/content/relative-time';
import { Checkbox } from '../../ui/form/Checkbox';
import { SaveError } from '../../ui/form/SaveError';
import { Column, Row } from '../../ui/Layout';
import { useSheet } from '../../ui/sheet/SheetProvider';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { ActionButton, ActionButtons } from './ActionButtons';
import { TARGET_TYPE_LABELS } from './labels';
import { Quotation } from './Quotation';
import { SanctionSheet } from './SanctionSheet';
import { StatusTags } from './StatusTags';
import { useDecision } from './use-decision';

interface QueueRowProps {
  item: QueueItem;
  isSelected: boolean;
  /** While any row is selected, only the bulk bar acts, so that the scope of a tap is unambiguous. */
  isSelecting: boolean;
  onToggle(): void;
}

export function QueueRow({ item, isSelected, isSelecting, onToggle }: QueueRowProps): ReactNode {
  const { t, i18n } = useLingui();
  const { openSheet } = useSheet();
  const { mutate, isPending, error } = useDecision([item]);
  const isDisabled = isSelecting || isPending;
  return (
    <Entry>
      <Row gap="sm">
        <Column isFlexible>
          <Checkbox
            label={`${t(TARGET_TYPE_LABELS[item.targetType])} · ${item.user?.nickname ?? t`Deleted user`}`}
            isChecked={isSelected}
            onChange={onToggle}
          />
        </Column>
        <Text variant="caption" color="textMuted">
          {formatRelativeTime(i18n, item.openedAt)}
        </Text>
      </Row>
      <Row isWrapping gap="md" style={styles.body}>
        <TargetPreview item={item} />
        <Column style={styles.actions}>
          <ActionButtons>
            <ActionButton
              label={t`Dismiss`}
              isDisabled={isDisabled}
              onPress={() => mutate({ action: 'dismiss' })}
            />
            <ActionButton
              label={t`Hide`}
              isDisabled={isDisabled || !item.content}
              onPress={() => mutate({ action: 'hide' })}
            />
            <ActionButton
              label={t`Suspend`}
              isDisabled={isDisabled || !item.user}
              onPress={() =>
                openSheet(<SanctionSheet action="suspend" targets={[item]} hasReports />)
              }
            />
          </ActionButtons>
        </Column>
      </Row>
      <SaveError error={error} />
    </Entry>
  );
}

function TargetPreview({ item }: { item: QueueItem }): ReactNode {
  const { t } = useLingui();
  const navigation = useRootNavigation();
  const { targetType, targetId, content } = item;
  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('Review', { targetType, targetId })}
      style={styles.preview}
    >
      <Row isWrapping gap="xs">
        <StatusTags target={item} />
        {item.reasons.map(({ reason, count }) => (
          <Tag key={reason} tone="strong" label={`${t(REASON_LABELS[reason])} ×${count}`} />
        ))}
        {item.flaggedReasons.map((reason) => (
          <Tag key={reason} label={`${t`Automatic flag`} · ${t(REASON_LABELS[reason])}`} />
        ))}
      </Row>
      {content ? (
        <Text numberOfLines={5}>{content.text}</Text>
      ) : (
        <Avatar author={item.user} size={64} />
      )}
      <Quotation label={t`As reported`} text={item.reportedText} numberOfLines={4} />
      <Quotation label={t`In reply to`} text={item.parentExcerpt} numberOfLines={1} />
      <Quotation label={t`Reporters' notes`} text={item.notes.join('\n')} numberOfLines={4} />
      <Text variant="label" color="accent">{t`See the context and reports`}</Text>
    </Touchable>
  );
}

// The actions sit beside the preview in a wide window, and wrap beneath it on a phone.
const styles = StyleSheet.create({
  body: { alignItems: 'flex-start' },
  preview: { flexBasis: 420, flexGrow: 100, flexShrink: 1, gap: SPACE.sm },
  actions: { flexBasis: 320, flexGrow: 1, flexShrink: 1 },
});
