import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../api/ApiError';
import { Button } from '../../../ui/controls/Button';
import { Footer, ScreenScroll } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { ImportGuide } from './ImportGuide';

/** `query` loads the chosen file's layout. */
export function FileStep({ query, onChoose, onCancel }) {
  const { t } = useTranslation('supplyImport');
  return (
    <>
      <ScreenHeader hasBack overline={t('supplies:title')} title={t('title')} />
      <ScreenScroll>
        <ImportGuide />
      </ScreenScroll>
      <Footer error={query.error && getErrorMessage(query.error)}>
        {query.isLoading ? (
          <Button title={t('actions.cancel')} variant="secondary" onPress={onCancel} />
        ) : null}
        <Button
          title={t(query.isLoading ? 'reading' : 'choose')}
          isWrite
          isLoading={query.isLoading}
          onPress={onChoose}
          className="flex-1"
        />
      </Footer>
    </>
  );
}
