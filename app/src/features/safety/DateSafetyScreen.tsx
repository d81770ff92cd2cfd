import type { MessageDescriptor } from '@lingui/core';
import { useLingui } from '@lingui/react/macro';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen, ScrollBody } from '../../ui/Screen';
import { SegmentTabs } from '../../ui/SegmentTabs';
import { matchApproaches } from './approaches';
import { Checklist } from './Checklist';
import { ChecklistResult } from './ChecklistResult';
import { HELP_LINES } from './help-lines';
import { HelpLineEntry } from './HelpLineEntry';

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
        {section === 'helpLines' && (
          <>
            <Notice
              icon={Info}
              message={t`An iPhone may not call a number with # from here. Copy it and paste it into the phone app.`}
            />
            {Object.values(HELP_LINES).map((helpLine) => (
              <HelpLineEntry key={helpLine.phoneNumber} helpLine={helpLine} />
            ))}
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
