import { SATISFACTION_LEVELS } from '@atobanashi/contract/features/experiences';
import { useLingui } from '@lingui/react/macro';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { Touchable } from '../../ui/Touchable';

export function Stars({ level }: { level: number }): ReactNode {
  const { t } = useLingui();
  return (
    <Row accessible role="img" aria-label={t`Satisfaction ${level} of 5`}>
      {SATISFACTION_LEVELS.map((starLevel) => {
        const isFilled = starLevel <= level;
        return (
          <Icon
            key={starLevel}
            icon={Star}
            size={18}
            color={isFilled ? 'starOutline' : 'divider'}
            fill={isFilled ? 'star' : 'divider'}
          />
        );
      })}
    </Row>
  );
}

interface StarInputProps {
  label: string;
  value: number | undefined;
  onChange(level: number): void;
}

export function StarInput({ label, value = 0, onChange }: StarInputProps): ReactNode {
  const { t } = useLingui();
  return (
    <Row role="radiogroup" aria-label={label}>
      {SATISFACTION_LEVELS.map((level) => (
        <Touchable
          key={level}
          role="radio"
          aria-label={t`Satisfaction ${level} of 5`}
          aria-checked={level === value}
          onPress={() => onChange(level)}
        >
          <Icon
            icon={Star}
            size={34}
            color={level <= value ? 'starOutline' : 'outline'}
            fill={level <= value ? 'star' : undefined}
          />
        </Touchable>
      ))}
    </Row>
  );
}
