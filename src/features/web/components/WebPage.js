import { useMutation } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '../../../adapters/context';
import { EmptyState } from '../../../ui/content/EmptyState';
import { ProgressBar } from '../../../ui/content/ProgressBar';
import { showErrorToast } from '../../../ui/overlays/Toast';
import { createPageUrl } from '../api';

const EXTERNAL_URL_PATTERN = /^(https?|mailto|tel|sms):/i;

function ignoreEvent() {}

function PageAttempt({
  ref,
  path,
  onNavigate = ignoreEvent,
  onMessage = ignoreEvent,
  onError = ignoreEvent,
  onRetry,
}) {
  const { t } = useTranslation();
  const { WebView, system } = useAdapters();
  const { mutate: requestUrl, data: url, isError } = useMutation({ mutationFn: createPageUrl });
  const [progress, setProgress] = useState(0);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  useEffect(() => requestUrl(path), [requestUrl, path]);

  function openExternalUrl(externalUrl) {
    if (EXTERNAL_URL_PATTERN.test(externalUrl)) system.openUrl(externalUrl).catch(showErrorToast);
  }

  function handleError() {
    setHasLoadFailed(true);
    onError();
  }

  if (isError || hasLoadFailed) {
    return (
      <EmptyState
        icon={CloudAlert}
        title={t('web.errorTitle')}
        message={t('web.errorMessage')}
        action={{ title: t('actions.retry'), onPress: onRetry }}
      />
    );
  }
  return (
    <View className="flex-1">
      {url ? (
        <WebView
          ref={ref}
          url={url}
          onNavigate={onNavigate}
          onProgress={setProgress}
          onError={handleError}
          onMessage={(text) => onMessage(JSON.parse(text))}
          onExternalUrl={openExternalUrl}
        />
      ) : null}
      {progress < 1 ? (
        <ProgressBar
          value={Math.max(progress, 0.1)}
          label={t('loading')}
          className="absolute left-0 right-0 h-[3px] rounded-none"
        />
      ) : null}
    </View>
  );
}

/**
 * A server page at `path`, signed in, with progress and an error state.
 * `onMessage` gets the objects that the page posts with the server's `app-bridge.js`.
 */
export function WebPage(props) {
  // A code works once, so each retry mounts a new attempt.
  const [attemptIndex, setAttemptIndex] = useState(0);
  return (
    <PageAttempt
      key={`${props.path}:${attemptIndex}`}
      {...props}
      onRetry={() => setAttemptIndex(attemptIndex + 1)}
    />
  );
}
