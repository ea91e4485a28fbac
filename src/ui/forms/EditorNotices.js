import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '../content/Notice';
import { RefreshError } from '../layout/QueryView';

export function ConflictNotice({ isPinned, className }) {
  const { t } = useTranslation();
  return (
    <View role="alert" className={className}>
      <Notice
        isPinned={isPinned}
        icon={RefreshCw}
        title={t('conflict.title')}
        message={t('conflict.message')}
      />
    </View>
  );
}

/** Above an editor's fields: a failed refresh of `query`, and a change that was merged in. */
export function EditorNotices({ editor, query }) {
  // A failed save and the refresh after it can have one cause, which the footer already shows.
  const hasOwnError = query?.error && query.error.message !== editor.errors.root?.message;
  return (
    <>
      {hasOwnError ? <RefreshError isPinned query={query} className="mx-4 mb-2.5" /> : null}
      {editor.hasConflict ? <ConflictNotice isPinned className="mx-4 mb-2.5" /> : null}
    </>
  );
}
