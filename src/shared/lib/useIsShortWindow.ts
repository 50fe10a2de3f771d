import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_HEIGHT = 720;

/** True on a small phone or with large text, where a full-size picture pushes the main action out of view. */
export function useIsShortWindow(): boolean {
  const {height, fontScale} = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
