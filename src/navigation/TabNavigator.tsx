import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Icon';
import { GalleryScreen } from '../screens/gallery/GalleryScreen';
import { KitsScreen } from '../screens/kits/KitsScreen';
import { PaintsScreen } from '../screens/paints/PaintsScreen';
import { StatsScreen } from '../screens/stats/StatsScreen';
import { brandColors } from '../theme/colors';
import { spacing } from '../theme/metrics';
import { typography } from '../theme/typography';
import { renderScreenBoundary } from './renderScreenBoundary';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 62;

const TAB_ICONS: Record<keyof TabParamList, { active: IconName; inactive: IconName }> = {
  Kits: { active: 'cube', inactive: 'cube-outline' },
  Paints: { active: 'color-palette', inactive: 'color-palette-outline' },
  Gallery: { active: 'images', inactive: 'images-outline' },
  Stats: { active: 'stats-chart', inactive: 'stats-chart-outline' },
};

export function TabNavigator(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={renderScreenBoundary}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: `${route.name} tab`,
        tabBarActiveTintColor: brandColors.navigationActive,
        tabBarInactiveTintColor: brandColors.navigationInactive,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        tabBarIcon: ({ focused }) => (
          <Icon
            name={TAB_ICONS[route.name][focused ? 'active' : 'inactive']}
            size={23}
            color={focused ? 'navigationActive' : 'navigationInactive'}
          />
        ),
      })}
    >
      <Tab.Screen name="Kits" component={KitsScreen} />
      <Tab.Screen name="Paints" component={PaintsScreen} />
      <Tab.Screen name="Gallery" component={GalleryScreen} />
      <Tab.Screen name="Stats" component={StatsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: {
    paddingTop: spacing.xs,
    backgroundColor: brandColors.navigationBar,
    borderTopColor: brandColors.navigationSurface,
  },
  label: { ...typography.badge, fontWeight: 'normal' },
});
