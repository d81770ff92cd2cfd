import { useLingui } from '@lingui/react/macro';
import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UserRound from 'lucide-react-native/icons/user-round';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TabParamList } from '../core/navigation';
import { HomeScreen } from '../features/experiences/HomeScreen';
import { useInboxSync } from '../features/inbox/use-inbox-sync';
import { useQueueBadge } from '../features/moderation/use-queue-badge';
import { QuestionsScreen } from '../features/questions/QuestionsScreen';
import { MapScreen } from '../features/spots/MapScreen';
import { TalkScreen } from '../features/talk/TalkScreen';
import { useTalkLibrary } from '../features/talk/use-talk-library';
import { Icon } from '../ui/Icon';
import { useColors } from '../ui/theme';
import { COLUMN_WIDTH } from '../ui/tokens';
import { DeckScreen } from './lazy-screens';
import { MyPageScreen } from './MyPageScreen';

const TAB_BAR_HEIGHT = 58;
const Tab = createBottomTabNavigator<TabParamList>();

function getTabOptions(title: string, icon: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon icon={icon} size={24} color={focused ? 'accent' : 'textMuted'} />
    ),
  };
}

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return (
    <View role="navigation">
      <BottomTabBar {...props} />
    </View>
  );
}

export const TabNavigator = observer(function TabNavigator(): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const queueBadge = useQueueBadge();
  // Loaded here, so that Talk works offline even if its tab was never opened.
  const hasTalkLibrary = useTalkLibrary().data !== undefined;
  useEffect(() => {
    if (hasTalkLibrary) DeckScreen.preloadCode();
  }, [hasTalkLibrary]);
  useInboxSync();
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        // Already the default on iOS. Five scaled labels do not fit the bar.
        tabBarAllowFontScaling: false,
        tabBarBadgeStyle: [
          styles.badge,
          { backgroundColor: colors.primary, color: colors.onPrimary },
        ],
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={getTabOptions(t`Home`, House)} />
      <Tab.Screen
        name="Questions"
        component={QuestionsScreen}
        options={getTabOptions(t`Questions`, MessageCircleQuestionMark)}
      />
      <Tab.Screen name="Map" component={MapScreen} options={getTabOptions(t`Map`, MapPin)} />
      <Tab.Screen
        name="Talk"
        component={TalkScreen}
        options={getTabOptions(t`Talk`, MessagesSquare)}
      />
      <Tab.Screen
        name="MyPage"
        component={MyPageScreen}
        options={{ ...getTabOptions(t`My page`, UserRound), tabBarBadge: queueBadge }}
      />
    </Tab.Navigator>
  );
});

const styles = StyleSheet.create({
  bar: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', elevation: 0 },
  // By default a badge is no wider than its icon, which truncates three digits.
  badge: { maxWidth: 44, fontSize: 11 },
  // The negative margin takes back the item's padding, so that "Questions" fits at 320 points.
  label: { marginHorizontal: -5, maxWidth: 120, fontSize: 10, lineHeight: 15, fontWeight: '600' },
});
