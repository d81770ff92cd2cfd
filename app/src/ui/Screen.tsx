import { useLingui } from '@lingui/react/macro';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useContext, type ReactNode, type RefObject } from 'react';
import { KeyboardAvoidingView, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRootNavigation } from '../core/navigation';
import { IconButton } from './IconButton';
import { KeyboardScrollView } from './KeyboardScrollView';
import { layoutStyles, Row } from './Layout';
import { StatusBanners } from './StatusBanners';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { COLUMN_WIDTH, SPACE } from './tokens';

interface ScreenProps {
  /** Without a title the screen has no header. */
  title?: string;
  /** Buttons at the right of the header. */
  actions?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Replaces going back in the stack. */
  onBack?(): void;
  maxWidth?: number;
  children: ReactNode;
}

/** The frame of every screen: safe area, header, status banners and keyboard avoidance. */
export function Screen({
  title,
  actions,
  footer,
  onBack,
  maxWidth = COLUMN_WIDTH,
  children,
}: ScreenProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: bottomInset,
  };
  return (
    // The keyboard covers the home bar, so the offset takes that inset back while it is open.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View role="main" style={[styles.column, padding, { maxWidth }]}>
        {title !== undefined && (
          <Row style={[styles.header, isTab && styles.tabHeader]}>
            {!isTab && (
              <IconButton
                icon={ChevronLeft}
                label={t`Back`}
                onPress={onBack ?? navigation.goBack}
              />
            )}
            <Text
              role="heading"
              variant="title"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              style={layoutStyles.flexible}
            >
              {title}
            </Text>
            {actions}
          </Row>
        )}
        <StatusBanners />
        <View style={layoutStyles.flexible}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

/** The scrolling body of a screen that is no list, inside the page margins. */
export function ScrollBody({
  ref,
  children,
}: {
  ref?: RefObject<ScrollView | null>;
  children: ReactNode;
}): ReactNode {
  return (
    <KeyboardScrollView ref={ref} tabIndex={0} contentContainerStyle={useStyles().body}>
      {children}
    </KeyboardScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  header: { minHeight: 56, paddingLeft: SPACE.xs, paddingRight: SPACE.sm },
  tabHeader: { paddingLeft: SPACE.page },
  body: {
    flexGrow: 1,
    gap: SPACE.xl,
    padding: SPACE.page,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.xxl,
  },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.page,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
