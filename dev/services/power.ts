import type {PowerService} from '@/shared/services/power';

/** A desktop tab needs neither a wake lock nor a background service. */
export const power: PowerService = {
  keepScreenAwake: () => () => undefined,
  runInBackground: () => () => undefined,
};
