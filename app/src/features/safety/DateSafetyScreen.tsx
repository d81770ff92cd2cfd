import type { MessageDescriptor } from '@lingui/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Screen, ScrollBody } from '../../ui/Screen';
import { SegmentTabs } from '../../ui/SegmentTabs';
import { matchApproaches } from './approaches';
import { Checklist } from './Checklist';
import { ChecklistResult } from './ChecklistResult';
import { HELP_LINES } from './help-lines';
import { HelpLineList } from './HelpLineList';

type Section = 'checklist' | 'result' | 'helpLines';

export function DateSafetyScreen(): ReactNode {
  const { t } = useLingui();
  const [section, setSection] = useState<Section>('checklist');
  const [checkedSigns, setCheckedSigns] = useState<MessageDescriptor[]>([]);
  const footers: Record<Section, ReactNode> = {
    checklist: <Button label={t`See the result`} onPress={() => setSection('result')} />,
    result: (
      <Button
        variant="secondary"
        label={t`Change my answers`}
        onPress={() => setSection('checklist')}
      />
    ),
    helpLines: null,
  };
  return (
    <Screen title={t`Date safety`} footer={footers[section]}>
      <SegmentTabs<Section>
        options={[
          { value: 'checklist', label: t`Checklist` },
          { value: 'helpLines', label: t`Help lines` },
        ]}
        value={section === 'result' ? 'checklist' : section}
        onChange={setSection}
      />
      <ScrollBody key={section}>
        {section === 'checklist' && (
          <Checklist checkedSigns={checkedSigns} onChange={setCheckedSigns} />
        )}
        {section === 'result' && <ChecklistResult matches={matchApproaches(checkedSigns)} />}
        {section === 'helpLines' && <HelpLineList helpLines={Object.values(HELP_LINES)} />}
      </ScrollBody>
    </Screen>
  );
}
