import { useLingui } from '@lingui/react/macro';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { Screen } from '../../ui/Screen';
import { SegmentTabs } from '../../ui/SegmentTabs';
import { WIDE_COLUMN_WIDTH } from '../../ui/tokens';
import { EditorLinks } from './EditorLinks';
import { LogList } from './LogList';
import { QueueList } from './QueueList';
import { useQueueBadge } from './use-queue-badge';

type Section = 'queue' | 'log' | 'editors';

export const ModerationScreen = observer(function ModerationScreen(): ReactNode {
  const { t } = useLingui();
  const [section, setSection] = useState<Section>('queue');
  const count = useQueueBadge();
  return (
    <Screen title={t`Moderation`} maxWidth={WIDE_COLUMN_WIDTH}>
      <SegmentTabs<Section>
        options={[
          { value: 'queue', label: count ? t`Queue (${count})` : t`Queue` },
          { value: 'log', label: t`Log` },
          { value: 'editors', label: t`Editors` },
        ]}
        value={section}
        onChange={setSection}
      />
      {section === 'queue' && <QueueList />}
      {section === 'log' && <LogList />}
      {section === 'editors' && <EditorLinks />}
    </Screen>
  );
});
