import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatNumber } from '../../../lib/money';
import { ProgressBar } from '../../../ui/content/ProgressBar';
import { Text } from '../../../ui/content/Text';
import { Button } from '../../../ui/controls/Button';
import { DoubleTapGuard } from '../../../ui/controls/DoubleTapGuard';
import { useAction } from '../../../ui/controls/useAction';
import { QueryView } from '../../../ui/layout/QueryView';
import { Footer } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { showErrorToast } from '../../../ui/overlays/Toast';
import { importSupplies, useImportPreview } from './api';
import { ImportPreview } from './ImportPreview';

// The server reports no progress while it saves, so the upload fills this share of the bar.
const UPLOAD_SHARE = 0.6;

function ImportProgress({ uploadProgress, supplyCount }) {
  const { t } = useTranslation('supplyImport');
  const label =
    uploadProgress < 1
      ? t('sending')
      : t('saving', { count: supplyCount, total: formatNumber(supplyCount) });
  return (
    <View className="flex-1 justify-center gap-2 pr-2">
      <Text variant="label">{label}</Text>
      <ProgressBar value={uploadProgress * UPLOAD_SHARE} label={label} />
    </View>
  );
}

export function PreviewStep({ source, onBack, onImported }) {
  const { t } = useTranslation('supplyImport');
  const query = useImportPreview(source);
  const [uploadProgress, setUploadProgress] = useState(0);
  const controllerRef = useRef(null);
  const changeCount = query.data ? query.data.newCount + query.data.updatedCount : 0;

  const importing = useAction(
    async () => {
      controllerRef.current = new AbortController();
      setUploadProgress(0);
      const { signal } = controllerRef.current;
      onImported(await importSupplies(source, { signal, onProgress: setUploadProgress }));
    },
    { onError: (error) => error.code !== 'cancelled' && showErrorToast(error) },
  );

  useEffect(() => () => controllerRef.current?.abort(), []);

  return (
    <>
      <ScreenHeader
        hasBack
        onBack={onBack}
        overline={t('supplies:title')}
        title={t('previewTitle')}
      />
      <View className="flex-1">
        <QueryView query={query}>
          {() => <ImportPreview query={query} fileName={source.file.name} />}
        </QueryView>
      </View>
      <DoubleTapGuard stateKey={String(importing.isRunning)}>
        <Footer>
          {importing.isRunning ? (
            <>
              <ImportProgress uploadProgress={uploadProgress} supplyCount={changeCount} />
              <Button
                title={t('actions.cancel')}
                variant="secondary"
                onPress={() => controllerRef.current.abort()}
              />
            </>
          ) : (
            <Button
              title={t('confirm')}
              isWrite
              disabled={changeCount === 0}
              onPress={importing.run}
              className="flex-1"
            />
          )}
        </Footer>
      </DoubleTapGuard>
    </>
  );
}
