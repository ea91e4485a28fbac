import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { api, createRecord } from '../../api/client';
import { invalidateAfter, queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { recordQueries } from '../../api/recordQueries';
import { deleteSale, fetchSale, storeSale, storeStatusChange, useSaleList } from '../sales/api';
import { getPreviousStatus } from './orderRules';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @returns {{list: {data?: {items: Schemas['OrderListItem'][]}}, counts?: Schemas['OrderCounts']}} */
export function useOrders(params, dueRange) {
  return useSaleList('orders', params, dueRange);
}

/** @returns {{data?: Schemas['Workload']}} */
export function useWorkload() {
  return useQuery({
    queryKey: queryKeys.orders.workload,
    queryFn: () => api.get('/orders/workload'),
  });
}

/** @returns {{data?: Schemas['QuickSale']}} */
export function useQuickSale(query) {
  return useQuery({
    queryKey: queryKeys.money.quickSale(query),
    queryFn: () => api.get('/orders/quick-sale', { params: { q: query } }),
    placeholderData: keepPreviousData,
  });
}

/** @returns {{data?: Schemas['OrderResponse']}} */
export function useOrder(id) {
  return useQuery(recordQueries.order(id));
}

export function fetchOrder(id) {
  return fetchSale('orders', id);
}

/** Like `fetchOrder`, and the screens that show the order are updated. */
export function refreshOrder(id) {
  return queryClient.fetchQuery({
    ...recordQueries.order(id),
    staleTime: 0,
    networkMode: 'always',
  });
}

/** @param {Schemas['OrderCreate']} body */
export function createOrder(body) {
  return storeSale('orders', createRecord('/orders', body));
}

/** @param {Schemas['OrderUpdate']} changes */
export function updateOrder(id, changes) {
  return storeSale('orders', api.patch(`/orders/${id}`, changes));
}

/** @param {Schemas['OrderUpdate']} changes Includes `status`. */
export function changeOrderStatus(id, changes) {
  const request = api.patch(`/orders/${id}`, changes);
  return storeStatusChange('orders', { id, status: changes.status }, request);
}

/** `version` keeps a retry from undoing a second step. */
export function undoOrderStatus(order) {
  const { id, version } = order;
  const request = api.post(`/orders/${id}/undo-status`, { version });
  return storeStatusChange('orders', { id, status: getPreviousStatus(order) }, request);
}

export function deleteOrder(id) {
  return deleteSale('orders', id);
}

/** @param {Schemas['PaymentCreate']} body */
export function recordPayment(orderId, body) {
  return storeSale('orders', api.post(`/orders/${orderId}/payments`, body));
}

/** @param {Schemas['PaymentResponse']} payment */
export function voidPayment({ id, orderId }) {
  return storeSale('orders', api.post(`/orders/${orderId}/payments/${id}/void`));
}

/** @param {Schemas['PaymentCreate']} body */
export function recordRefund(orderId, body) {
  return storeSale('orders', api.post(`/orders/${orderId}/refunds`, body));
}

/** @param {Schemas['InstalmentPlan']} plan */
export function planInstalments(orderId, plan) {
  return storeSale('orders', api.put(`/orders/${orderId}/instalments`, plan));
}

/** @param {Schemas['InstalmentUpdate']} changes */
export function updateInstalment(orderId, id, changes) {
  return storeSale('orders', api.patch(`/orders/${orderId}/instalments/${id}`, changes));
}

export function deleteInstalments(orderId) {
  return storeSale('orders', api.delete(`/orders/${orderId}/instalments`));
}

/** @param {Schemas['AppointmentCreate']} body */
export function createAppointment(orderId, body) {
  return storeSale('orders', createRecord(`/orders/${orderId}/appointments`, body));
}

/** @param {Schemas['AppointmentUpdate']} changes */
export function updateAppointment(orderId, id, changes) {
  return storeSale('orders', api.patch(`/orders/${orderId}/appointments/${id}`, changes));
}

export function deleteAppointment(orderId, id) {
  return storeSale('orders', api.delete(`/orders/${orderId}/appointments/${id}`));
}

async function storeLinkChange(request) {
  const order = await storeSale('orders', request);
  invalidateAfter('orderLink');
  return order;
}

export function createOrderLink(id) {
  return storeLinkChange(api.post(`/orders/${id}/link`));
}

export function revokeOrderLink(id) {
  return storeLinkChange(api.delete(`/orders/${id}/link`));
}

/** @returns {Promise<string>} Self-contained HTML. */
export function fetchOrderDocument(id) {
  return api.get(`/orders/${id}/document`);
}

/** @returns {Promise<string>} Self-contained HTML. */
export function fetchReceiptDocument({ id, orderId }) {
  return api.get(`/orders/${orderId}/payments/${id}/document`);
}
