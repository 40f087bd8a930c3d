import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IconName } from '../components/Icon';
import { InspectionsScreen } from '../screens/Inspections/InspectionsScreen';
import { ReportsScreen } from '../screens/Reports/ReportsScreen';
import { space } from '../theme/metrics';
import { textStyles } from '../theme/textStyles';
import { usePalette } from '../theme/usePalette';
import type { TabRoutes } from './routes';
import { TabHeader } from './TabHeader';
import { TabIcon } from './TabIcon';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TAB_BAR_HEIGHT = 64;

function createTabOptions(
  title: string,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    header: () => <TabHeader title={title} />,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <TabIcon icon={icon} isSelected={focused} />,
  };
}

export function TabNavigator(): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        tabBarInactiveTintColor: palette.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...textStyles.captionStrong, marginTop: 3 },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: space.xs,
          backgroundColor: palette.surface,
        },
      }}
    >
      <Tabs.Screen
        name="Inspections"
        component={InspectionsScreen}
        options={createTabOptions('Inspections', 'clipboard-outline')}
      />
      <Tabs.Screen
        name="Reports"
        component={ReportsScreen}
        options={createTabOptions('Reports', 'document-text-outline')}
      />
    </Tabs.Navigator>
  );
}
