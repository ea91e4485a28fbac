import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '../content/Notice';
import { RefreshError } from '../layout/QueryView';

/** Above an editor's fields: a failed refresh of `query`, and a change that was merged in. */
export function EditorNotices({ editor, query }) {
  const { t } = useTranslation();
  return (
    <>
      {query ? <RefreshError query={query} className="mx-4 mb-2.5" /> : null}
      {editor.hasConflict ? (
        <View role="alert" className="mx-4 mb-2.5">
          <Notice icon={RefreshCw} title={t('conflict.title')} message={t('conflict.message')} />
        </View>
      ) : null}
    </>
  );
}
