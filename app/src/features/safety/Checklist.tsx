import type { MessageDescriptor } from '@lingui/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Checkbox } from '../../ui/form/Checkbox';
import { Column } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { APPROACHES } from './approaches';

interface ChecklistProps {
  checkedSigns: MessageDescriptor[];
  onChange(checkedSigns: MessageDescriptor[]): void;
}

export function Checklist({ checkedSigns, onChange }: ChecklistProps): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <Text color="textMuted">
        {t`Tick anything that sounds familiar. Your answers are neither saved nor sent.`}
      </Text>
      {APPROACHES.map(({ topic, signs }) => (
        <Column key={topic.id} gap="sm">
          <Text role="heading" aria-level={2} variant="heading">
            {t(topic)}
          </Text>
          {signs.map((sign) => (
            <Checkbox
              key={sign.id}
              label={t(sign)}
              isChecked={checkedSigns.includes(sign)}
              onChange={(isChecked) =>
                onChange(
                  isChecked
                    ? [...checkedSigns, sign]
                    : checkedSigns.filter((other) => other !== sign),
                )
              }
            />
          ))}
        </Column>
      ))}
    </>
  );
}
