import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components/ui';
import { isControlRole } from '../helpers/roles';
import { useOpenEvent } from '../hooks/events/useOpenEvent';
import { CrewScreen } from '../screens/CrewScreen';
import { LiveBoardScreen } from '../screens/LiveBoardScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { StagePickerScreen } from '../screens/StagePickerScreen';
import { colors, fonts, spacing, typography } from '../theme';
import type { EventTabParamList } from './routes';

const TAB_BAR_HEIGHT_DP = 60;

const Tabs = createBottomTabNavigator<EventTabParamList>();

function getTabOptions(
  title: string,
  icon: IconName,
  focusedIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? focusedIcon : icon} size={24} color={color} />
    ),
  };
}

export function EventTabs(): ReactElement {
  const { role, stageCount } = useOpenEvent();
  const insets = useSafeAreaInsets();
  const hasLiveBoard = isControlRole(role);

  return (
    <Tabs.Navigator
      initialRouteName={hasLiveBoard && stageCount > 0 ? 'LiveBoard' : 'StagePicker'}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT_DP + insets.bottom }],
      }}
    >
      {hasLiveBoard && (
        <Tabs.Screen
          name="LiveBoard"
          component={LiveBoardScreen}
          options={getTabOptions('Live board', 'pulse-outline', 'pulse')}
        />
      )}
      <Tabs.Screen
        name="StagePicker"
        component={StagePickerScreen}
        options={getTabOptions('Stages', 'map-outline', 'map')}
      />
      {role === 'HQ' && (
        <Tabs.Screen
          name="Crew"
          component={CrewScreen}
          options={getTabOptions('Crew', 'people-outline', 'people')}
        />
      )}
      <Tabs.Screen
        name="EventSettings"
        component={SettingsScreen}
        options={getTabOptions('Settings', 'settings-outline', 'settings')}
      />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { borderTopColor: colors.border, paddingTop: spacing.xs },
  label: { ...typography.caption, fontFamily: fonts.semibold },
});
