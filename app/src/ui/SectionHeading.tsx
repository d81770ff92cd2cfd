import type { ReactNode } from 'react';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { SPACE } from './tokens';

/** A band from edge to edge that starts a part of a list. */
export function SectionHeading({ title }: { title: string }): ReactNode {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="label"
      color="textMuted"
      style={useStyles().heading}
    >
      {title}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: {
    paddingHorizontal: SPACE.page,
    paddingVertical: SPACE.sm,
    backgroundColor: colors.surfaceMuted,
  },
}));
