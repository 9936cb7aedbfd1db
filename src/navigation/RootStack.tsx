import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useEventNavigation } from '../hooks/events/useEventNavigation';
import { useOptionalOpenEvent } from '../hooks/events/useOpenEvent';
import { useSession } from '../hooks/session/useSession';
import { CameraScreen } from '../screens/CameraScreen';
import { ChooseNameScreen } from '../screens/ChooseNameScreen';
import { ClearanceScreen } from '../screens/ClearanceScreen';
import { CreateEventScreen } from '../screens/CreateEventScreen';
import { EditEventScreen } from '../screens/EditEventScreen';
import { EventSetupScreen } from '../screens/EventSetupScreen';
import { EventsScreen } from '../screens/EventsScreen';
import { IncidentDetailScreen } from '../screens/IncidentDetailScreen';
import { IncidentPhotoScreen } from '../screens/IncidentPhotoScreen';
import { QuickReportScreen } from '../screens/QuickReportScreen';
import { ReportQueueScreen } from '../screens/ReportQueueScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { StageFormScreen } from '../screens/StageFormScreen';
import { StageIncidentsScreen } from '../screens/StageIncidentsScreen';
import { StageMapScreen } from '../screens/StageMapScreen';
import { EventTabs } from './EventTabs';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

/**
 * No screen is a native modal, because on iOS it would cover the sheets and the release banner.
 * The reporting screens have no transition, so that they are usable at once, and no swipe back,
 * which a glove triggers by accident.
 */
const REPORTING_OPTIONS = { animation: 'none', gestureEnabled: false } as const;

/** From iOS 26 a swipe anywhere goes back, so panning a map would leave it and end its alerts. */
const MAP_OPTIONS = { gestureEnabled: false } as const;

export function RootStack(): ReactElement {
  const { user } = useSession();
  const openEvent = useOptionalOpenEvent();
  const { closeEvent } = useEventNavigation();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {!user && <Stack.Screen name="SignIn" component={SignInScreen} />}
      {user && !user.displayName && <Stack.Screen name="ChooseName" component={ChooseNameScreen} />}
      {user?.displayName && (
        <>
          <Stack.Screen name="Events" component={EventsScreen} />
          <Stack.Screen name="CreateEvent" component={CreateEventScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="ReportQueue" component={ReportQueueScreen} />
        </>
      )}
      {user?.displayName && openEvent && (
        <>
          <Stack.Screen
            name="EventTabs"
            component={EventTabs}
            options={MAP_OPTIONS}
            listeners={{ beforeRemove: closeEvent }}
          />
          <Stack.Screen name="StageMap" component={StageMapScreen} options={MAP_OPTIONS} />
          <Stack.Screen name="StageIncidents" component={StageIncidentsScreen} />
          <Stack.Screen
            name="QuickReport"
            component={QuickReportScreen}
            options={REPORTING_OPTIONS}
          />
          <Stack.Screen name="Camera" component={CameraScreen} options={REPORTING_OPTIONS} />
          <Stack.Screen name="IncidentDetail" component={IncidentDetailScreen} />
          <Stack.Screen
            name="IncidentPhoto"
            component={IncidentPhotoScreen}
            options={{ animation: 'fade' }}
          />
          <Stack.Screen name="Clearance" component={ClearanceScreen} />
        </>
      )}
      {user?.displayName && openEvent?.role === 'HQ' && (
        <>
          <Stack.Screen name="EventSetup" component={EventSetupScreen} />
          <Stack.Screen name="EditEvent" component={EditEventScreen} />
          <Stack.Screen name="StageForm" component={StageFormScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
