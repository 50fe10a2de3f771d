import {AxiosError, getAdapter, type AxiosAdapter} from 'axios';
import type {Connectivity} from '@/shared/services/connectivity';
import {simulatorStore} from '../simulator/simulatorStore';

const sendRequest = getAdapter('xhr');

export const connectivity: Connectivity = {
  isOnline: () => !simulatorStore.getState().isOffline,
  subscribe: onChange =>
    simulatorStore.subscribe((state, previousState) => {
      if (state.isOffline !== previousState.isOffline) onChange();
    }),
};

export const httpAdapter: AxiosAdapter = config =>
  connectivity.isOnline()
    ? sendRequest(config)
    : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
