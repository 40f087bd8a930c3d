import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = {
  Inspections: undefined;
  Reports: undefined;
};

/** Routes carry ids only. Screens read the records from the stores. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  NewInspection: { baselineInspectionId: string } | undefined;
  EditInspection: { inspectionId: string };
  InspectionDetail: { inspectionId: string };
  PhotoDetail: { inspectionId: string; photoId: string };
  Compare: { inspectionId: string; photoId?: string };
  ReportPreview: { inspectionId: string };
  Settings: undefined;
};

export type StackNavigation = NativeStackNavigationProp<StackRoutes>;

export type StackScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;
