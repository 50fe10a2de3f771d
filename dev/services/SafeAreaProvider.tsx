import type {PropsWithChildren} from 'react';
import {useWindowDimensions} from 'react-native';
import {SafeAreaFrameContext, SafeAreaInsetsContext} from 'react-native-safe-area-context';

const PHONE_FRAME_INSETS = {top: 44, bottom: 16, left: 0, right: 0};
const LANDSCAPE_INSETS = {...PHONE_FRAME_INSETS, top: 24};
const NO_INSETS = {top: 0, bottom: 0, left: 0, right: 0};

/** Reports the insets of the phone frame when the app is inside it, or when the URL has `?insets`. */
export function SafeAreaProvider({children}: PropsWithChildren) {
  const {width, height} = useWindowDimensions();
  const hasInsets =
    window.parent.innerWidth > window.innerWidth || new URLSearchParams(location.search).has('insets');
  const phoneInsets = width > height ? LANDSCAPE_INSETS : PHONE_FRAME_INSETS;
  return (
    <SafeAreaFrameContext value={{x: 0, y: 0, width, height}}>
      <SafeAreaInsetsContext value={hasInsets ? phoneInsets : NO_INSETS}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
