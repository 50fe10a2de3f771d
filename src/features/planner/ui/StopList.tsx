import {useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import DraggableFlatList, {type DragEndParams} from 'react-native-draggable-flatlist';
import {getItem} from '@domain/arrays';
import {isStopOpen, type RouteStop} from '@domain/stop';
import type {RoutePlanner} from '../model/useRoutePlanner';
import {DraggableStopRow} from './DraggableStopRow';
import {PlannerHeader} from './PlannerHeader';

/** With the default of 30, this short list scrolls as soon as its last fully visible row is lifted. */
const AUTOSCROLL_THRESHOLD = 12;

interface StopListProps {
  planner: RoutePlanner;
  onSelectStop: (stopId: string) => void;
}

export function StopList({planner, onSelectStop}: StopListProps) {
  const {stops} = planner.preview;
  const openStops = stops.filter(isStopOpen);
  const scrollOffsetRef = useRef(0);
  const [mount, setMount] = useState({key: 0, contentOffset: {x: 0, y: 0}});

  function dropStop({from, to}: DragEndParams<RouteStop>) {
    const getRouteIndex = (listIndex: number) => stops.indexOf(getItem(openStops, listIndex));
    if (from === to || planner.tryMoveStop(getRouteIndex(from), getRouteIndex(to))) return;
    // The list leaves a row where it was dropped until `data` changes, so a refused move needs a remount.
    setMount({key: mount.key + 1, contentOffset: {x: 0, y: scrollOffsetRef.current}});
  }

  function storeScrollOffset(offset: number) {
    scrollOffsetRef.current = offset;
  }

  return (
    <DraggableFlatList
      key={mount.key}
      contentOffset={mount.contentOffset}
      data={openStops}
      keyExtractor={stop => stop.id}
      ListHeaderComponent={<PlannerHeader planner={planner} />}
      renderItem={({item, drag, isActive}) => (
        <DraggableStopRow
          planner={planner}
          stop={item}
          isDragged={isActive}
          onDragStart={drag}
          onPress={() => onSelectStop(item.id)}
        />
      )}
      autoscrollThreshold={AUTOSCROLL_THRESHOLD}
      onDragEnd={dropStop}
      onScrollOffsetChange={storeScrollOffset}
      containerStyle={styles.container}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({container: {flex: 1}, content: {paddingBottom: 16}});
