import { useLocalSearchParams } from 'expo-router';

import { isUnconfirmed } from '../../api/persistence';
import { useAtelier } from '../atelier/api';
import { useClient } from './api';

/**
 * What a new quote or order starts with: the atelier's tax, and the client of the route's
 * `clientId`. `defaults` and `atelier` are absent while there is a `pendingQuery`.
 */
export function useSaleDefaults({ enabled = true } = {}) {
  const { clientId } = useLocalSearchParams();
  const atelierQuery = useAtelier({ enabled });
  const clientQuery = useClient(enabled ? clientId : undefined);
  if (!enabled) return {};
  const pendingQuery = [atelierQuery, ...(clientId ? [clientQuery] : [])].find(isUnconfirmed);
  if (pendingQuery) return { pendingQuery };
  const [atelier, client] = [atelierQuery.data, clientQuery.data];
  const defaults = {
    clientId: client?.id,
    clientName: client?.clientName,
    clientContact: client?.clientContact,
    taxPct: atelier.defaultTaxPct,
    taxLabel: atelier.defaultTaxLabel,
    isTaxIncluded: atelier.defaultIsTaxIncluded,
    isShippingTaxed: atelier.defaultIsShippingTaxed,
  };
  return { atelier, defaults };
}
