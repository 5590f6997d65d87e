import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Bike from 'lucide-react-native/icons/bike';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MapIcon from 'lucide-react-native/icons/map';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CrashGuard } from '../components/CrashGuard.js';
import { DarkBlur } from '../device/DarkBlur.js';
import { EventsScreen } from '../screens/EventsScreen.js';
import { HomeScreen } from '../screens/HomeScreen.js';
import { LearnScreen } from '../screens/LearnScreen.js';
import { MapScreen } from '../screens/MapScreen.js';
import { SocialScreen } from '../screens/SocialScreen.js';
import { layout, tones } from '../theme/index.js';

export const TABS = {
  Ride: { path: 'ride', icon: Bike, getComponent: () => HomeScreen },
  Map: { path: 'map', icon: MapIcon, getComponent: () => MapScreen },
  Events: { path: 'events', icon: CalendarDays, getComponent: () => EventsScreen },
  Learn: { path: 'learn', icon: GraduationCap, getComponent: () => LearnScreen },
  Social: { path: 'social', icon: Users, getComponent: () => SocialScreen },
};

const Tab = createBottomTabNavigator();

export function Tabs() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <CrashGuard>{children}</CrashGuard>}
      screenOptions={{
        headerShown: false,
        tabBarBackground: DarkBlur,
        tabBarActiveTintColor: tones.dark.text,
        tabBarInactiveTintColor: tones.dark.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: layout.tabBarHeight + insets.bottom }],
      }}
    >
      {Object.entries(TABS).map(([name, { path, icon: Icon, getComponent }]) => (
        <Tab.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          options={{
            title: t(`tabs.${path}`),
            tabBarAccessibilityLabel: t(`tabs.${path}`),
            tabBarIcon: ({ color, focused }) => (
              <Icon color={color} size={24} strokeWidth={focused ? 2.4 : 1.8} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', paddingTop: 5, borderTopWidth: 0 },
  label: { fontFamily: 'System', fontSize: 11, lineHeight: 16, fontWeight: '600' },
});
