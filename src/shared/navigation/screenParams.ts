import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp, NativeStackScreenProps} from '@react-navigation/native-stack';
import type {EmailCodeLink, EmailCodePurpose} from '@domain/emailCode';
import type {RoutePlan} from '@domain/route';
import type {RouteStop} from '@domain/stop';

/** Every screen and its parameters. Features open each other's screens by these names. */
export type ScreenParams = {
  SignIn: undefined;
  EmailEntry: {purpose: EmailCodePurpose; email: string};
  CodeEntry: {purpose: EmailCodePurpose; email: string; code?: string};
  NewAccount: EmailCodeLink;
  NewPassword: EmailCodeLink;
  TeamSetup: undefined;

  Today: undefined;
  Orders: undefined;
  Routes: undefined;
  Assistant: undefined;
  More: undefined;

  RoutePreview: undefined;
  Navigation: {routeId: string};
  FuelStations: {routeId: string};

  StopDetail: {routeId: string; stopId: string};
  StopFailure: {routeId: string; stopId: string};
  PodCapture: {routeId: string; stopId: string};
  PodDetail: {podId: string};
  DaySummary: {routeId: string};

  OrderDetail: {orderId: string};
  /** With `returnsToPlanner`, the saved order becomes the planner's `createdOrderId`. */
  OrderEditor: {orderId?: string; templateOrderId?: string; returnsToPlanner?: boolean};
  InvoiceScan: undefined;

  /** `orderIds` and `createdOrderId` are added to the route. `candidateOrderIds` are offered for selection first. */
  RoutePlanner: {
    routeId?: string;
    orderIds?: string[];
    candidateOrderIds?: string[];
    createdOrderId?: string;
  };
  RouteDetail: {routeId: string};
  /** A route that is not saved yet passes its plan. */
  CostSummary: {routeId: string} | {plan: RoutePlan; stops: RouteStop[]};

  Vehicles: undefined;
  VehicleEditor: {vehicleId?: string; templateVehicleId?: string};
  Team: undefined;
  TeamName: undefined;
  DeleteTeam: undefined;
  Settings: undefined;
  FuelPrices: undefined;
  UserName: undefined;
  ChangePassword: undefined;
  About: undefined;
  DeleteAccount: undefined;
  SyncStatus: undefined;
};

export type ScreenName = keyof ScreenParams;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<ScreenParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<ScreenParams> {
  return useNavigation<NativeStackNavigationProp<ScreenParams>>();
}
