import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';
import type { AccountParams } from './account';
import type { AuthParams } from './auth';
import type { BookingParams } from './bookings';
import type { ClientParams } from './clients';
import type { CommunityParams } from './community';
import type { DiscoverParams } from './discover';
import type { DoorParams } from './door';
import type { ImportParams } from './imports';
import type { NotificationParams } from './notifications';
import type { PlanParams } from './plans';
import type { ProfileParams } from './profiles';
import type { ProgressParams } from './progress';
import type { ReportParams } from './reports';
import type { SessionParams } from './sessions';
import type { StudioParams } from './studios';
import type { TrainingParams } from './training';
import type { VideoParams } from './videos';

export type TabParams = {
  Feed: undefined;
  Discover: undefined;
  Calendar: undefined;
  Tickets: undefined;
  Me: undefined;
};

export type RootParams = { Tabs: NavigatorScreenParams<TabParams> } & AccountParams &
  AuthParams &
  BookingParams &
  ClientParams &
  CommunityParams &
  DiscoverParams &
  DoorParams &
  ImportParams &
  NotificationParams &
  PlanParams &
  ProfileParams &
  ProgressParams &
  ReportParams &
  SessionParams &
  StudioParams &
  TrainingParams &
  VideoParams;

export type ScreenProps<Name extends keyof RootParams> = StackScreenProps<RootParams, Name>;

/** A component for each of an area's screens. */
export type Screens<Params> = { [Name in keyof Params & keyof RootParams]: ComponentType<ScreenProps<Name>> };

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` by this.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- The same.
    interface RootParamList extends RootParams {}
  }
}
