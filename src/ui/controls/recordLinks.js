import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { prefetchList, prefetchQuery } from '../../api/prefetch';
import { recordLists, recordQueries } from '../../api/recordQueries';

/** For each kind in `recordQueries`, the route of its screen and the list that the screen shows. */
const RECORD_SCREENS = {
  channel: { route: '/chat' },
  client: { route: '/clients', buildList: recordLists.clientHistory },
  course: { route: '/academy' },
  expense: { route: '/money/expenses' },
  lesson: { route: '/academy/lessons' },
  order: { route: '/orders' },
  post: { route: '/news' },
  product: { route: '/products' },
  quote: { route: '/quotes' },
  quoteRequest: { route: '/network/requests' },
  supply: { route: '/supplies', buildList: recordLists.supplyUsage },
};

let lastLink = null;

/**
 * The props of a row that opens a record. Loading starts on touch, and the screen shows `title`
 * until it ends.
 * @param {keyof typeof RECORD_SCREENS} kind
 */
export function buildLinkProps(kind, id, title) {
  const { route, buildList } = RECORD_SCREENS[kind];
  return {
    onPressIn() {
      prefetchQuery(recordQueries[kind](id));
      if (buildList) prefetchList(buildList(id));
    },
    onPress() {
      lastLink = { id, title };
      router.push(`${route}/${id}`);
    },
  };
}

/** @returns {string | undefined} The title of the row that opened this screen. */
export function useLinkTitle() {
  const { id } = useLocalSearchParams();
  return useState(() => (lastLink?.id === id && lastLink?.title) || undefined)[0];
}
