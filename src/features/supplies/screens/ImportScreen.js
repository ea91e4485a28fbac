import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../adapters/context';
import { getErrorMessage } from '../../../api/ApiError';
import { goBack } from '../../../lib/navigation';
import { Button } from '../../../ui/controls/Button';
import { useAction } from '../../../ui/controls/useAction';
import { Footer, Screen, ScreenScroll } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { showErrorToast, showToast } from '../../../ui/overlays/Toast';
import { importSupplies, useImportPreview } from '../api';
import { ImportGuide } from '../components/ImportGuide';
import { ImportPreview } from '../components/ImportPreview';
import { useSupplyFilters } from '../useSupplyFilters';

export function ImportScreen() {
  const { t } = useTranslation('supplies');
  const { pickers } = useAdapters();
  const [file, setFile] = useState(null);
  const preview = useImportPreview(file);
  const { clearFilters } = useSupplyFilters();
  const report = preview.data;

  async function chooseFile() {
    const pickedFile = await pickers.pickDocument().catch(showErrorToast);
    if (pickedFile) setFile(pickedFile);
  }

  const importing = useAction(async () => {
    const { newCount, updatedCount } = await importSupplies(file);
    clearFilters();
    showToast(t('import.done', { count: newCount + updatedCount }));
    goBack('/pricing?tab=supplies');
  });

  return (
    <Screen>
      <ScreenHeader
        hasBack
        overline={t('title')}
        title={t(report ? 'import.previewTitle' : 'import.title')}
      />
      {report ? (
        <ImportPreview key={file.uri} query={preview} fileName={file.name} />
      ) : (
        <ScreenScroll>
          <ImportGuide />
        </ScreenScroll>
      )}
      <Footer error={preview.error && getErrorMessage(preview.error)}>
        <Button
          title={t(report ? 'import.chooseOther' : 'import.choose')}
          variant={report ? 'secondary' : 'primary'}
          isWrite
          disabled={importing.isRunning}
          isLoading={preview.isLoading}
          onPress={chooseFile}
          className="flex-1"
        />
        {report ? (
          <Button
            title={t('import.confirm')}
            isWrite
            disabled={report.newCount + report.updatedCount === 0}
            isLoading={importing.isRunning}
            onPress={importing.run}
            className="flex-1"
          />
        ) : null}
      </Footer>
    </Screen>
  );
}
