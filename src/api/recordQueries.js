// The reads of the record screens, shared by their hooks and by the links that prefetch them.
import { api } from './client';
import { queryKeys } from './queryKeys';

function buildQuery(queryKey, path, options) {
  return { queryKey, queryFn: () => api.get(path), ...options };
}

/** Each function takes the record's id, and returns the options of `useQuery`. */
export const recordQueries = {
  channel: (id) => buildQuery(queryKeys.channels.detail(id), `/channels/${id}`),
  client: (id) => buildQuery(queryKeys.clients.detail(id), `/clients/${id}`),
  course: (id) => buildQuery(queryKeys.courses.course(id), `/courses/${id}`),
  expense: (id) => buildQuery(queryKeys.expense(id), `/expenses/${id}`, { gcTime: 0 }),
  // The player reads `positionSeconds` once, so a cached lesson would resume at an old position.
  lesson: (id) => buildQuery(queryKeys.courses.lesson(id), `/lessons/${id}`, { gcTime: 0 }),
  order: (id) => buildQuery(queryKeys.orders.detail(id), `/orders/${id}`),
  post: (id) => buildQuery(queryKeys.news.detail(id), `/announcements/${id}`),
  product: (id) => buildQuery(queryKeys.products.detail(id), `/products/${id}`),
  quote: (id) => buildQuery(queryKeys.quotes.detail(id), `/quotes/${id}`),
  quoteRequest: (id) => buildQuery(queryKeys.showcase.request(id), `/showcase/requests/${id}`),
  supply: (id) => buildQuery(queryKeys.supplies.detail(id), `/supplies/${id}`),
};

/** Each function takes the record's id, and returns the argument of `usePagedQuery`. */
export const recordLists = {
  clientHistory: (id) => ({
    queryKey: queryKeys.clients.history(id),
    path: `/clients/${id}/history`,
  }),
  supplyUsage: (id, purchase) => ({
    queryKey: queryKeys.supplies.usage(id),
    path: `/supplies/${id}/products`,
    params: { ...purchase, limit: 20 },
  }),
};
