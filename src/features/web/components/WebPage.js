import { useMutation } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '../../../adapters/context';
import { useAttachmentViewer } from '../../../files/useAttachmentViewer';
import { openWebPage } from '../../../lib/navigation';
import { EmptyState } from '../../../ui/content/EmptyState';
import { ProgressBar } from '../../../ui/content/ProgressBar';
import { useAction } from '../../../ui/controls/useAction';
import { showErrorToast } from '../../../ui/overlays/Toast';
import { createPageUrl, fetchUpload } from '../api';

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
  const { openAttachment, viewer } = useAttachmentViewer();
  const openUpload = useAction((uploadPath) => fetchUpload(uploadPath).then(openAttachment));

  useEffect(() => requestUrl(path), [requestUrl, path]);

  function openExternalUrl(externalUrl) {
    if (EXTERNAL_URL_PATTERN.test(externalUrl)) system.openUrl(externalUrl).catch(showErrorToast);
  }

  function handleMessage(text) {
    const message = JSON.parse(text);
    if (message.type === 'download') openUpload.run(message.path);
    else if (message.type === 'link') openWebPage(message.path);
    else onMessage(message);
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
          onMessage={handleMessage}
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
      {viewer}
    </View>
  );
}

/**
 * A server page at `path`, signed in, with progress and an error state.
 * It opens the page's `{type: 'download' | 'link', path}` messages, and `onMessage` gets the other
 * objects that the page posts with the server's `app-bridge.js`.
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
