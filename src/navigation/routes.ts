import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type EventTabParamList = {
  LiveBoard: undefined;
  StagePicker: undefined;
  Crew: undefined;
  EventSettings: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  ChooseName: undefined;

  // Available once signed in.
  Events: undefined;
  CreateEvent: undefined;
  Settings: undefined;
  ReportQueue: undefined;

  // Available while an event is open.
  EventTabs: NavigatorScreenParams<EventTabParamList> | undefined;
  StageMap: { stageId: string };
  StageIncidents: { stageId: string };
  QuickReport: { draftId: string };
  Camera: { draftId: string } | { incidentId: string };
  IncidentDetail: { incidentId: string };
  IncidentPhoto: { incidentId: string };
  Clearance: { stageId: string };

  // Available to the HQ of the open event.
  EventSetup: undefined;
  EditEvent: undefined;
  /** Without `stageId` the form adds a stage. With `isAnotherRun` it copies that stage's route. */
  StageForm: { stageId?: string; isAnotherRun?: boolean };
};

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof EventTabParamList> = CompositeScreenProps<
  BottomTabScreenProps<EventTabParamList, Name>,
  StackScreenProps<'EventTabs'>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
