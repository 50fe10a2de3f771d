import {useCallback} from 'react';
import {useAppNavigation} from './screenParams';

export const ROOT_SCREEN_NAMES = ['Today', 'Orders', 'Routes', 'Assistant', 'More'] as const;
export type RootScreenName = (typeof ROOT_SCREEN_NAMES)[number];

/** Returns a function that shows a screen of the bottom bar and closes all others. */
export function useOpenRootScreen(): (name: RootScreenName) => void {
  const navigation = useAppNavigation();
  return useCallback(
    name => {
      // The first screen stays mounted below the others, so Android's back button returns to it.
      const [homeRoute] = navigation.getState().routes;
      if (!homeRoute) return;
      const home = {key: homeRoute.key, name: homeRoute.name};
      const routes = name === home.name ? [home] : [home, {name}];
      navigation.reset({index: routes.length - 1, routes});
    },
    [navigation],
  );
}
