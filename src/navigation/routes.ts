import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {LocalDate} from '@helpers/localDate';
import type {RecorderPurpose} from '@modules/monitoring/hooks/useStartRecorderMutation';
import type {StartFailure} from '@modules/monitoring/types/MonitoringStatus';

export type TabParamList = {
  Monitor: undefined;
  Timeline: {date?: LocalDate} | undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  IncidentDetail: {incidentId: string};
  Export: undefined;
  /** With `failedStart`, it explains the failure instead of asking for access. */
  Permission:
    | {failedStart?: {failure: StartFailure; purpose: RecorderPurpose}}
    | undefined;
};

export type RootStackScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    RootStackScreenProps<'Tabs'>
  >;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
