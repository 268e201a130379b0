import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {LocalDate} from '@helpers/localDate';

export type TabParamList = {
  Monitor: undefined;
  Timeline: {date?: LocalDate} | undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  IncidentDetail: {incidentId: string};
  Export: undefined;
  Permission:
    | {
        startFailure?:
          | 'microphoneUnavailable'
          | 'storageUnavailable'
          | 'backgroundServiceFailed';
      }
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
