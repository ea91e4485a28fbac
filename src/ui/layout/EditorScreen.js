import { useLinkTitle } from '../controls/recordLinks';
import { QueryView } from './QueryView';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/**
 * A screen whose editor, `children(data)`, draws its own header. Once shown, the editor stays
 * through a failed refresh, so that nothing typed is lost.
 */
export function EditorScreen({ query, overline, title, children }) {
  const linkTitle = useLinkTitle();
  return (
    <Screen>
      {query.data ? (
        children(query.data)
      ) : (
        <>
          <ScreenHeader hasBack overline={overline} title={linkTitle ?? title} />
          <QueryView query={query} />
        </>
      )}
    </Screen>
  );
}
