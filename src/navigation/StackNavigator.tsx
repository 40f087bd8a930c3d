import {
  type InitialState,
  NavigationContainer,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { useAppStores } from '../hooks/useAppStores';
import { CompareScreen } from '../screens/Compare/CompareScreen';
import { InspectionDetailScreen } from '../screens/InspectionDetail/InspectionDetailScreen';
import { EditInspectionScreen } from '../screens/InspectionForm/EditInspectionScreen';
import { NewInspectionScreen } from '../screens/InspectionForm/NewInspectionScreen';
import { PhotoDetailScreen } from '../screens/PhotoDetail/PhotoDetailScreen';
import { ReportPreviewScreen } from '../screens/ReportPreview/ReportPreviewScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { textStyles } from '../theme/textStyles';
import { usePalette } from '../theme/usePalette';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<StackRoutes>();

const HEADER_OPTIONS: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  // The menu can pop several screens at once, past the unsaved-changes guard.
  headerBackButtonMenuEnabled: false,
  headerBackTitle: 'Back',
  headerTitleAlign: 'center',
  headerTitleStyle: {
    fontFamily: textStyles.heading.fontFamily,
    fontSize: textStyles.heading.fontSize,
  },
};

/** From iOS 26 the back swipe starts anywhere, which would fight a pager. */
const PAGER_OPTIONS: NativeStackNavigationOptions = {
  title: '',
  fullScreenGestureEnabled: false,
};

/** Returns to the inspection whose camera was open when the app was killed. */
function getInitialState(
  inspectionId: string | null,
): InitialState | undefined {
  if (inspectionId === null) {
    return undefined;
  }
  return {
    routes: [
      { name: 'Tabs' },
      { name: 'InspectionDetail', params: { inspectionId } },
    ],
  };
}

export function StackNavigator(): ReactElement {
  const palette = usePalette();
  const theme = useNavigationTheme();
  const { launch } = useAppStores();
  const [initialState] = useState(() =>
    getInitialState(launch.interruptedInspectionId),
  );
  return (
    <NavigationContainer theme={theme} initialState={initialState}>
      <Stack.Navigator
        screenOptions={{ ...HEADER_OPTIONS, headerTintColor: palette.text }}
      >
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          options={{ headerShown: false, title: 'Asfound' }}
        />
        <Stack.Screen
          name="NewInspection"
          component={NewInspectionScreen}
          options={({ route }) => ({
            title: route.params ? 'New follow-up' : 'New inspection',
          })}
        />
        <Stack.Screen
          name="EditInspection"
          component={EditInspectionScreen}
          options={{ title: 'Edit inspection' }}
        />
        <Stack.Screen
          name="InspectionDetail"
          component={InspectionDetailScreen}
          getId={({ params }) => params.inspectionId}
          options={{ title: '' }}
        />
        <Stack.Screen
          name="PhotoDetail"
          component={PhotoDetailScreen}
          options={PAGER_OPTIONS}
        />
        <Stack.Screen
          name="Compare"
          component={CompareScreen}
          options={PAGER_OPTIONS}
        />
        <Stack.Screen
          name="ReportPreview"
          component={ReportPreviewScreen}
          options={{ title: 'Report' }}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
