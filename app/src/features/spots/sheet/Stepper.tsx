import { useLingui } from '@lingui/react/macro';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { IconButton } from '../../../ui/IconButton';
import { layoutStyles, Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme';
import { RADIUS } from '../../../ui/tokens';
import { useAnnouncement } from '../../../ui/use-announcement';

interface StepperProps {
  label: string;
  valueText: string;
  canDecrease: boolean;
  onStep(direction: -1 | 1): void;
}

/** Moves a day or a time earlier or later. */
export function Stepper({ label, valueText, canDecrease, onStep }: StepperProps): ReactNode {
  const { t } = useLingui();
  // iOS has no live regions.
  useAnnouncement(Platform.OS === 'ios' ? valueText : undefined);
  return (
    <Row gap="md">
      <Text variant="label" style={layoutStyles.flexible}>
        {label}
      </Text>
      <Row style={useStyles().control}>
        <IconButton
          icon={Minus}
          label={t`${label}: earlier`}
          isDisabled={!canDecrease}
          onPress={() => onStep(-1)}
        />
        <Text aria-live="polite" isCentered style={layoutStyles.flexible}>
          {valueText}
        </Text>
        <IconButton icon={Plus} label={t`${label}: later`} onPress={() => onStep(1)} />
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  control: { flex: 2, borderRadius: RADIUS.control, backgroundColor: colors.surfaceMuted },
}));
