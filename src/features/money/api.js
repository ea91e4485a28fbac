import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { api, createRecord, deleteRecord } from '../../api/client';
import { invalidateAfter, queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { recordQueries } from '../../api/recordQueries';
import { usePagedQuery } from '../../api/usePagedQuery';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @param {{month: string, currency: string}} params `month` is `YYYY-MM`. */
export function useMoneyReport(params) {
  return useQuery({
    queryKey: queryKeys.money.report(params),
    queryFn: () => api.get('/finances/summary', { params }),
    placeholderData: keepPreviousData,
  });
}

/** @param {{from: string, to: string, currency: string}} params */
export function useEntries(params) {
  return usePagedQuery({ queryKey: queryKeys.money.entries, path: '/finances/entries', params });
}

/** @param {{from: string, to: string, currency: string, sort?: 'profit' | 'hourly'}} params */
export function useProductEarnings(params) {
  return useQuery({
    queryKey: queryKeys.money.products(params),
    queryFn: () => api.get('/finances/products', { params }),
  });
}

export function fetchExpense(id) {
  return api.get(`/expenses/${id}`);
}

export function useExpense(id) {
  return useQuery(recordQueries.expense(id));
}

async function storeExpense(request) {
  try {
    const expense = await request;
    return queryClient.setQueryData(queryKeys.expense(expense.id), expense);
  } finally {
    invalidateAfter('expense');
  }
}

/** @param {Schemas['ExpenseCreate']} body */
export function createExpense(body) {
  return storeExpense(createRecord('/expenses', body));
}

/** @param {Schemas['ExpenseUpdate']} changes */
export function updateExpense(id, changes) {
  return storeExpense(api.patch(`/expenses/${id}`, changes));
}

export function deleteExpense(id) {
  return deleteRecord(`/expenses/${id}`).finally(() => invalidateAfter('expense'));
}
