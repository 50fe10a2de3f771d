import {useMutation, useQueryClient} from '@tanstack/react-query';
import type {Vehicle} from '@domain/vehicle';
import type {ApiClient} from '@/shared/api/client';
import {useApi} from '@/shared/api/useApi';
import {FLEET_QUERY_KEY} from './useFleet';

function useFleetMutation<Input>(sendRequest: (api: ApiClient, input: Input) => Promise<unknown>) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(api, input),
    onSuccess: () => queryClient.invalidateQueries({queryKey: FLEET_QUERY_KEY}),
  });
}

export function useSaveVehicle() {
  return useFleetMutation((api, {id, ...body}: Vehicle) =>
    api.put('/vehicles/{vehicleId}', {path: {vehicleId: id}, body}),
  );
}

export function useDeleteVehicle() {
  return useFleetMutation((api, vehicleId: string) =>
    api.delete('/vehicles/{vehicleId}', {path: {vehicleId}}),
  );
}

export function useSetDefaultVehicle() {
  return useFleetMutation((api, vehicleId: string) => api.put('/default-vehicle', {body: {vehicleId}}));
}
