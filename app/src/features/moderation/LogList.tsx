import {
  LOG_ACTIONS,
  moderationEndpoints,
  type LogAction,
  type LogEntry,
} from '@atobanashi/contract/features/moderation';
import { TARGET_TYPES } from '@atobanashi/contract/features/reports';
import { useLingui } from '@lingui/react/macro';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactNode } from 'react';
import { usePagedQuery } from '../../core/data/use-paged-query';
import { useRootNavigation } from '../../core/navigation';
import { Entry } from '../../ui/content/Entry';
import { REASON_LABELS } from '../../ui/content/reason-labels';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { Column, layoutStyles, Row } from '../../ui/Layout';
import { FilterBar, FilterChip } from '../../ui/list/FilterBar';
import { PagedList } from '../../ui/list/PagedList';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { OUTCOME_LABELS, TARGET_TYPE_LABELS } from './labels';

export function LogList(): ReactNode {
  const { t } = useLingui();
  const [action, setAction] = useState<LogAction>();
  const query = usePagedQuery(moderationEndpoints.listLog, { action }, { isPersisted: false });
  return (
    <Column isFlexible style={{ paddingTop: SPACE.sm }}>
      <FilterBar>
        <FilterChip
          label={t`Kind of action`}
          options={LOG_ACTIONS.map((value) => ({ value, label: t(OUTCOME_LABELS[value]) }))}
          value={action}
          onChange={setAction}
        />
      </FilterBar>
      <PagedList
        query={query}
        renderItem={(entry) => <LogRow entry={entry} />}
        emptyState={
          <EmptyState icon={ScrollText} message={t`Moderators' actions will be recorded here.`} />
        }
      />
    </Column>
  );
}

function LogRow({ entry }: { entry: LogEntry }): ReactNode {
  const navigation = useRootNavigation();
  const targetType = TARGET_TYPES.find((type) => type === entry.targetType);
  const { targetId } = entry;
  return (
    <Entry>
      {targetType && targetId ? (
        <Touchable
          role="link"
          onPress={() => navigation.navigate('Review', { targetType, targetId })}
          style={layoutStyles.row}
        >
          <Column isFlexible>
            <LogSummary entry={entry} />
          </Column>
          <Icon icon={ChevronRight} size={18} color="outline" />
        </Touchable>
      ) : (
        <LogSummary entry={entry} />
      )}
    </Entry>
  );
}

function LogSummary({ entry }: { entry: LogEntry }): ReactNode {
  const { t, i18n } = useLingui();
  const target = [
    t(TARGET_TYPE_LABELS[entry.targetType]),
    entry.affectedUser?.nickname,
    entry.excerpt,
  ];
  const actor = entry.isBySystem ? t`System` : (entry.moderator?.nickname ?? t`Deleted user`);
  const time = i18n.date(new Date(entry.createdAt), {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
  return (
    <Column gap="xs">
      <Row isWrapping gap="sm">
        <Text variant="label">{t(OUTCOME_LABELS[entry.action])}</Text>
        {entry.reason && <Tag label={t(REASON_LABELS[entry.reason])} />}
      </Row>
      <Text variant="caption" numberOfLines={2}>
        {target.filter(Boolean).join(' · ')}
      </Text>
      <Text variant="caption" color="textMuted">{`${actor} · ${time}`}</Text>
    </Column>
  );
}
