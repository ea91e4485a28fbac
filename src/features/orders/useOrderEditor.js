import { useEditor } from '../../ui/forms/useEditor';
import { buildSaleBody, buildSaleValues, SALE_FIELD_GROUPS } from '../sales/saleForm';
import { createOrder, fetchOrder, updateOrder } from './api';

/** @type {import('../../ui/forms/useEditor').Resource} */
const ORDER_RESOURCE = {
  buildValues: (order) => ({
    ...buildSaleValues(order),
    dueDate: order.dueDate,
    isDeliveredAndPaid: order.isMarketSale ?? false,
  }),
  buildBody: (values) => ({
    ...buildSaleBody(values),
    dueDate: values.dueDate,
    isDeliveredAndPaid: values.isDeliveredAndPaid,
  }),
  fieldGroups: SALE_FIELD_GROUPS,
  create: createOrder,
  update: updateOrder,
  fetch: fetchOrder,
};

export function useOrderEditor(order) {
  return useEditor(ORDER_RESOURCE, order);
}
