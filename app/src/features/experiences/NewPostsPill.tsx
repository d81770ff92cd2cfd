import { useLingui } from '@lingui/react/macro';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/Icon';
import { layoutStyles } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, RAISED_SHADOW, SPACE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

/** Floats over the feed, so that nothing moves when a post arrives. */
export function NewPostsPill({
  postCount,
  onPress,
}: {
  postCount: number;
  onPress(): void;
}): ReactNode {
  const { t } = useLingui();
  return (
    <Touchable onPress={onPress} style={[layoutStyles.row, useStyles().pill]}>
      <Icon icon={ArrowUp} size={16} color="background" />
      <Text variant="label" color="background">
        {t`${postCount} new`}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    position: 'absolute',
    top: SPACE.md,
    alignSelf: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.page,
    borderRadius: RADIUS.full,
    backgroundColor: colors.text,
    boxShadow: RAISED_SHADOW,
  },
}));
