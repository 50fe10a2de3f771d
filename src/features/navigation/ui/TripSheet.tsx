import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useFocusEffect} from '@react-navigation/native';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {RouteStop} from '@domain/stop';
import {useOwnTripCancellation} from '@/entities/route/model/useOwnTrip';
import {useIsShortWindow} from '@/shared/lib/useIsShortWindow';
import {useAppNavigation} from '@/shared/navigation/screenParams';
import {useServices} from '@/shared/services/services';
import {Button} from '@/shared/ui/Button';
import {Column} from '@/shared/ui/Layout';
import {SheetBackground, SheetHandle} from '@/shared/ui/SheetParts';
import type {Assignment} from '../model/assignment';
import {useGuidanceSelector} from '../model/useGuidanceSelector';
import {useStopArrival} from '../model/useStopArrival';
import {ProfileChips} from './ProfileChips';
import {TripDetails} from './TripDetails';
import {TripSummary} from './TripSummary';

interface TripSheetProps {
  assignment: Assignment;
  nextStop: RouteStop;
  expandedHeight: number;
  collapsedHeight: number;
  onCollapsedHeightChange: (height: number) => void;
}

export function TripSheet({
  assignment,
  nextStop,
  expandedHeight,
  collapsedHeight,
  onCollapsedHeightChange,
}: TripSheetProps) {
  const {t} = useTranslation();
  const {system} = useServices();
  const paddingBottom = Math.max(16, useSafeAreaInsets().bottom);
  const isShortWindow = useIsShortWindow();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const recordArrival = useStopArrival(assignment);
  const navigation = useAppNavigation();
  const cancelOwnTrip = useOwnTripCancellation(assignment.route);
  const hasArrived = nextStop.status === 'arrived';
  const isAtStop = useGuidanceSelector(({state}) => state.isArrivalOffered) || hasArrived;

  // On Android, a drag of the map from the screen's edge is a back gesture, which must not end guidance.
  useFocusEffect(useCallback(() => system.interceptBackButton(() => sheetRef.current?.collapse()), [system]));

  function setExpansion(shouldExpand: boolean) {
    setIsExpanded(shouldExpand);
    sheetRef.current?.snapToIndex(shouldExpand ? 1 : 0);
  }

  function endNavigation() {
    navigation.goBack();
    cancelOwnTrip?.();
  }

  function confirmArrival() {
    setExpansion(false);
    recordArrival(nextStop);
  }

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityLabel={t('navigation.title')}
      animateOnMount={false}
      enableDynamicSizing={false}
      snapPoints={[collapsedHeight, Math.max(collapsedHeight + 1, expandedHeight)]}
      backgroundComponent={SheetBackground}
      handleComponent={null}
      onChange={index => setIsExpanded(index === 1)}>
      <View
        style={[styles.content, {paddingBottom}]}
        onLayout={({nativeEvent}) => onCollapsedHeightChange(nativeEvent.layout.height)}>
        <SheetHandle />
        <Column gap={8}>
          <TripSummary
            stop={nextStop}
            isExpanded={isExpanded}
            onToggle={() => setExpansion(!isExpanded)}
            onEnd={endNavigation}
          />
          {isAtStop ? (
            <Button
              icon={MapPinCheck}
              label={hasArrived ? t('navigation.openStop') : t('navigation.arrived')}
              onPress={confirmArrival}
            />
          ) : (
            !isShortWindow && <ProfileChips assignment={assignment} />
          )}
        </Column>
      </View>
      <BottomSheetScrollView>
        <Column gap={12} aria-hidden={!isExpanded} style={[styles.content, {paddingBottom}]}>
          {isShortWindow && <ProfileChips assignment={assignment} />}
          <TripDetails assignment={assignment} onManualArrival={isAtStop ? undefined : confirmArrival} />
        </Column>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({content: {paddingHorizontal: 16}});
