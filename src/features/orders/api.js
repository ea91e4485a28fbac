import { api, createRecord } from '../../api/client';
import { deleteSale, fetchSale, storeSale, useSale, useSaleList } from '../sales/api';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @returns {{list: {data?: {items: Schemas['OrderListItem'][]}}, counts?: Schemas['OrderCounts']}} */
export function useOrders(params, dueRange) {
  return useSaleList('orders', params, dueRange);
}

/** @returns {{data?: Schemas['OrderResponse']}} */
export function useOrder(id) {
  return useSale('orders', id);
}

export function fetchOrder(id) {
  return fetchSale('orders', id);
}

/** @param {Schemas['OrderCreate']} body */
export function createOrder(body) {
  return storeSale('orders', createRecord('/orders', body));
}

/** @param {Schemas['OrderUpdate']} changes */
export function updateOrder(id, changes) {
  return storeSale('orders', api.patch(`/orders/${id}`, changes));
}

/** `version` keeps a retry from undoing a second step. */
export function undoOrderStatus({ id, version }) {
  return storeSale('orders', api.post(`/orders/${id}/undo-status`, { version }));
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
