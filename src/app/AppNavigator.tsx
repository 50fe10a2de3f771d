import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
} from '@react-navigation/native';
import {useMemo} from 'react';
import {useAccountRefresh} from '@/entities/user/model/useAccountRefresh';
import {useLocaleUpload} from '@/entities/user/model/useLocaleUpload';
import {useSession} from '@/entities/user/model/useSession';
import {AssistantScreen} from '@/features/assistant/ui/AssistantScreen';
import {useEmailCodeLinks} from '@/features/auth/model/useEmailCodeLinks';
import {CostSummaryScreen} from '@/features/cost-summary/ui/CostSummaryScreen';
import {DaySummaryScreen} from '@/features/delivery/ui/DaySummaryScreen';
import {PodCaptureScreen} from '@/features/delivery/ui/PodCaptureScreen';
import {PodDetailScreen} from '@/features/delivery/ui/PodDetailScreen';
import {StopDetailScreen} from '@/features/delivery/ui/StopDetailScreen';
import {StopFailureScreen} from '@/features/delivery/ui/StopFailureScreen';
import {FuelStationsScreen} from '@/features/fuel/ui/FuelStationsScreen';
import {InvoiceScanScreen} from '@/features/invoice-scan/ui/InvoiceScanScreen';
import {MoreScreen} from '@/features/more/ui/MoreScreen';
import {useResumeNavigation} from '@/features/navigation/model/useResumeNavigation';
import {NavigationScreen} from '@/features/navigation/ui/NavigationScreen';
import {OrderDetailScreen} from '@/features/orders/ui/OrderDetailScreen';
import {OrderEditorScreen} from '@/features/orders/ui/OrderEditorScreen';
import {OrdersScreen} from '@/features/orders/ui/OrdersScreen';
import {RoutePlannerScreen} from '@/features/planner/ui/RoutePlannerScreen';
import {RoutePreviewScreen} from '@/features/route-preview/ui/RoutePreviewScreen';
import {RouteDetailScreen} from '@/features/routes/ui/RouteDetailScreen';
import {RoutesScreen} from '@/features/routes/ui/RoutesScreen';
import {SyncStatusScreen} from '@/features/sync-status/ui/SyncStatusScreen';
import {TodayScreen} from '@/features/today/ui/TodayScreen';
import {VehicleEditorScreen} from '@/features/vehicles/ui/VehicleEditorScreen';
import {VehiclesScreen} from '@/features/vehicles/ui/VehiclesScreen';
import type {ScreenParams} from '@/shared/navigation/screenParams';
import {useTheme} from '@/shared/theme/theme';
import {ACCOUNT_SCREENS, SIGN_IN_SCREENS, TEAM_SETUP_SCREENS} from './accountScreens';
import {RootScreenLayout} from './RootScreenLayout';
import {Stack} from './Stack';
import {useDeletedAccountCleanup} from './useDeletedAccountCleanup';
import {useFormerTeamCleanup} from './useFormerTeamCleanup';

export function AppNavigator({initialState}: {initialState?: InitialState}) {
  const {session} = useSession();
  const {colors, isDark} = useTheme();
  const navigationRef = useNavigationContainerRef<ScreenParams>();
  const resumeNavigation = useResumeNavigation(navigationRef);
  useAccountRefresh();
  useLocaleUpload();
  useFormerTeamCleanup();
  useDeletedAccountCleanup();
  useEmailCodeLinks(navigationRef);

  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...DefaultTheme.colors, background: colors.screenBackground},
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      initialState={initialState}
      onReady={resumeNavigation}>
      <Stack.Navigator screenOptions={{headerShown: false, orientation: 'portrait_up'}}>
        {!session && SIGN_IN_SCREENS}
        {session && !session.team && TEAM_SETUP_SCREENS}
        {session?.team && (
          <>
            <Stack.Group
              screenOptions={{animation: 'none', gestureEnabled: false}}
              screenLayout={({route, children}) => (
                <RootScreenLayout screenName={route.name}>{children}</RootScreenLayout>
              )}>
              <Stack.Screen name="Today" component={TodayScreen} />
              <Stack.Screen name="Orders" component={OrdersScreen} />
              <Stack.Screen name="Routes" component={RoutesScreen} />
              <Stack.Screen name="Assistant" component={AssistantScreen} />
              <Stack.Screen name="More" component={MoreScreen} />
            </Stack.Group>
            <Stack.Screen name="RoutePreview" component={RoutePreviewScreen} />
            <Stack.Screen
              name="Navigation"
              component={NavigationScreen}
              options={{orientation: 'default', gestureEnabled: false}}
            />
            <Stack.Screen name="FuelStations" component={FuelStationsScreen} />
            <Stack.Screen name="RoutePlanner" component={RoutePlannerScreen} />
            <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
            <Stack.Screen name="CostSummary" component={CostSummaryScreen} />
            <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
            <Stack.Screen name="OrderEditor" component={OrderEditorScreen} />
            <Stack.Screen name="InvoiceScan" component={InvoiceScanScreen} />
            <Stack.Screen name="StopDetail" component={StopDetailScreen} />
            <Stack.Screen name="StopFailure" component={StopFailureScreen} />
            {/* On iOS, the back swipe would take over a signature's stroke. */}
            <Stack.Screen name="PodCapture" component={PodCaptureScreen} options={{gestureEnabled: false}} />
            <Stack.Screen name="PodDetail" component={PodDetailScreen} />
            <Stack.Screen name="DaySummary" component={DaySummaryScreen} />
            <Stack.Screen name="Vehicles" component={VehiclesScreen} />
            <Stack.Screen name="VehicleEditor" component={VehicleEditorScreen} />
            <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
            {ACCOUNT_SCREENS}
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
