import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnreadCount } from '../hooks/notifications';
import { useTheme } from '../providers/theme';
import { TicketsScreen } from '../screens/bookings/TicketsScreen';
import { CalendarScreen } from '../screens/discover/CalendarScreen';
import { DiscoverScreen } from '../screens/discover/DiscoverScreen';
import { MeScreen } from '../screens/users/MeScreen';
import { FeedScreen } from '../screens/videos/FeedScreen';
import { COLORS } from '../theme/colors';
import { GuardedScreen } from './GuardedScreen';
import type { TabParams } from './params';

const Tab = createBottomTabNavigator<TabParams>();
const ICONS = {
  Feed: 'play-circle',
  Discover: 'compass',
  Calendar: 'calendar-month',
  Tickets: 'ticket-confirmation',
  Me: 'account-circle',
} as const;
const BAR_HEIGHT = 56;

// The feed is black in both themes, and so is the bar below it.
const FEED_COLORS = { ...COLORS.dark, canvas: COLORS.dark.black };

export function Tabs(): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { bottom } = useSafeAreaInsets();
  const tabWidth = useWindowDimensions().width / Object.keys(ICONS).length;
  const unread = useUnreadCount();

  function optionsOf(name: keyof TabParams): BottomTabNavigationOptions {
    const colors = name === 'Feed' ? FEED_COLORS : theme.colors;
    return {
      headerShown: false,
      title: t(`tabs.${name}`),
      tabBarAccessibilityLabel: t(`tabs.${name}`),
      tabBarActiveTintColor: colors.accent,
      tabBarInactiveTintColor: colors['ink-soft'],
      tabBarLabelPosition: 'below-icon',
      // Five larger labels would run into each other.
      tabBarAllowFontScaling: false,
      // On a narrow phone, a German label also needs the tab's padding.
      tabBarLabelStyle: { fontSize: 11, minWidth: tabWidth },
      tabBarStyle: { backgroundColor: colors.canvas, borderTopColor: colors.line, height: BAR_HEIGHT + bottom },
      tabBarBadgeStyle: { backgroundColor: colors.accent, color: colors['on-accent'] },
      tabBarIcon: ({ focused, color }) => (
        <MaterialDesignIcons name={focused ? ICONS[name] : `${ICONS[name]}-outline`} size={26} color={color} />
      ),
    };
  }

  return (
    <Tab.Navigator
      screenOptions={({ route }) => optionsOf(route.name)}
      screenLayout={({ children }) => <GuardedScreen isTab>{children}</GuardedScreen>}
    >
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Discover" component={DiscoverScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Tickets" component={TicketsScreen} />
      <Tab.Screen name="Me" component={MeScreen} options={{ tabBarBadge: unread > 99 ? '99+' : unread || undefined }} />
    </Tab.Navigator>
  );
}
