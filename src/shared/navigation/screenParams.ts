import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp, NativeStackScreenProps} from '@react-navigation/native-stack';
import type {RoutePlan} from '@domain/route';
import type {RouteStop} from '@domain/stop';

/** Every screen and its parameters. Features open each other's screens by these names. */
export type ScreenParams = {
  SignIn: undefined;

  Today: undefined;
  Orders: undefined;
  Routes: undefined;
  Assistant: undefined;
  More: undefined;

  RoutePreview: undefined;
  Navigation: {routeId: string};
  FuelStations: {routeId: string};

  StopDetail: {routeId: string; stopId: string};
  PodDetail: {podId: string};

  OrderDetail: {orderId: string};
  OrderEditor: {orderId?: string; templateOrderId?: string};
  InvoiceScan: undefined;

  RoutePlanner: {routeId?: string; orderIds?: string[]};
  RouteDetail: {routeId: string};
  /** A route that is not saved yet passes its plan. */
  CostSummary: {routeId: string} | {plan: RoutePlan; stops: RouteStop[]};

  Vehicles: undefined;
  VehicleEditor: {vehicleId?: string};
  Team: undefined;
  Settings: undefined;
  SyncStatus: undefined;
};

export type ScreenName = keyof ScreenParams;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<ScreenParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<ScreenParams> {
  return useNavigation<NativeStackNavigationProp<ScreenParams>>();
}
