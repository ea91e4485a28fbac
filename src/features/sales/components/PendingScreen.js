import { View } from 'react-native';

import { useLinkTitle } from '../../../ui/controls/recordLinks';
import { QueryPlaceholder } from '../../../ui/layout/QueryView';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';

export function isQueryPending(query) {
  return query.data === undefined || query.error?.code === 'not_found';
}

/** The placeholder of a screen whose header and footer need the data of `query`. */
export function PendingScreen({ title, query }) {
  const linkTitle = useLinkTitle();
  return (
    <Screen>
      <ScreenHeader overline={linkTitle && title} title={linkTitle ?? title} hasBack />
      <View className="px-4">
        <QueryPlaceholder query={query} />
      </View>
    </Screen>
  );
}
