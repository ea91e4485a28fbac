import { useQuery } from '@tanstack/react-query';

import { api, createRecord, deleteRecord } from '../../api/client';
import {
  expireRecord,
  invalidateAfter,
  invalidateQueries,
  queryClient,
} from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { recordLists } from '../../api/recordQueries';
import { usePagedQuery } from '../../api/usePagedQuery';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** Cache the client that `request` resolves to. After a failure, the cached ones may be outdated. */
async function storeClient(request) {
  try {
    const client = await request;
    const queryKey = queryKeys.clients.detail(client.id);
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, client);
    invalidateAfter('client');
    return client;
  } catch (error) {
    invalidateQueries(queryKeys.clients.all);
    throw error;
  }
}

function markRemoved(id) {
  expireRecord(queryKeys.clients.detail(id));
  invalidateAfter('clientRemoval');
}

/** @returns {{data?: {items: Schemas['HistoryEntry'][]}}} */
export function useClientHistory(id) {
  return usePagedQuery(recordLists.clientHistory(id));
}

/** @returns {{data?: Schemas['MeasurementDefaults']}} */
export function useMeasurementDefaults() {
  return useQuery({
    queryKey: queryKeys.clients.measurementDefaults,
    queryFn: () => api.get('/clients/measurement-defaults'),
  });
}

/** @param {Schemas['ClientCreate']} body */
export function createClient(body) {
  return storeClient(createRecord('/clients', body));
}

/** @param {Schemas['ClientUpdate']} changes */
export function updateClient(id, changes) {
  return storeClient(api.patch(`/clients/${id}`, changes));
}

export async function deleteClient(id) {
  await deleteRecord(`/clients/${id}`);
  markRemoved(id);
}

export async function mergeClients(id, sourceId) {
  await storeClient(api.post(`/clients/${id}/merge`, { sourceId }));
  invalidateQueries(queryKeys.clients.history(id));
  markRemoved(sourceId);
}

/** @param {Schemas['MeasurementSetInput']} body */
export function saveMeasurementSet(clientId, setId, body) {
  return storeClient(api.put(`/clients/${clientId}/measurement-sets/${setId}`, body));
}

export function deleteMeasurementSet(clientId, setId) {
  return storeClient(api.delete(`/clients/${clientId}/measurement-sets/${setId}`));
}
