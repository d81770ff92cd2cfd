import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { layoutStyles } from '../Layout';
import { Text } from '../Text';
import { createThemedStyles } from '../theme';
import { RADIUS, SPACE } from '../tokens';
import { Touchable } from '../Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[layoutStyles.row, styles.row]}
    >
      <View style={[styles.box, isChecked && styles.checked]}>
        {isChecked && <Icon icon={Check} size={18} color="onPrimary" />}
      </View>
      <Text style={layoutStyles.flexible}>{label}</Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: SPACE.md, paddingVertical: SPACE.xs },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: RADIUS.tag,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.brand, backgroundColor: colors.primary },
}));
