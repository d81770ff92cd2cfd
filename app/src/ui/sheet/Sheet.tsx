import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../IconButton';
import { KeyboardScrollView } from '../KeyboardScrollView';
import { Row } from '../Layout';
import { Text } from '../Text';
import { createThemedStyles } from '../theme';
import { COLUMN_WIDTH, RADIUS, SPACE } from '../tokens';
import { useSheet } from './SheetProvider';

// The title does not scroll, so with large text it must leave room for the body and the keyboard.
const MAX_TITLE_LINE_COUNT = 5;

interface SheetProps {
  title: string;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ title, footer, children }: SheetProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { closeSheet } = useSheet();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.overlay, { paddingTop: insets.top + SPACE.xl }]}
    >
      <View
        onAccessibilityEscape={closeSheet}
        style={[styles.sheet, { paddingBottom: insets.bottom }]}
      >
        <Row style={styles.header}>
          <Text
            role="heading"
            variant="heading"
            numberOfLines={MAX_TITLE_LINE_COUNT}
            style={styles.title}
          >
            {title}
          </Text>
          <IconButton icon={X} label={t`Close`} variant="muted" onPress={closeSheet} />
        </Row>
        <KeyboardScrollView contentContainerStyle={styles.body}>{children}</KeyboardScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
      <Scrim onPress={closeSheet} />
    </KeyboardAvoidingView>
  );
}

function Scrim({ onPress }: { onPress(): void }): ReactNode {
  // In a browser every `Pressable` is focusable, so the modal's focus trap would stop on it.
  if (Platform.OS === 'web')
    return <div onClick={onPress} style={{ position: 'absolute', inset: 0 }} />;
  return <Pressable aria-hidden tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />;
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  // Centres the first line on the close button, however many lines follow.
  title: { flex: 1, paddingTop: 9, paddingBottom: SPACE.xs },
  header: {
    alignItems: 'flex-start',
    paddingLeft: SPACE.page,
    paddingRight: SPACE.sm,
    paddingTop: SPACE.md,
  },
  body: { gap: SPACE.lg, padding: SPACE.page, paddingTop: SPACE.sm },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.page,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
