import { useImperativeHandle, useRef } from 'react';
import { WebView } from 'react-native-webview';

import { isOwnUrl } from '../../api/config';

// iOS defaults to no momentum, and Android accepts only a number.
const NORMAL_DECELERATION_RATE = 0.998;
const EXTERNAL_URL_PREFIX = 'externalUrl:';
// Android loads a link in place if `onShouldStartLoadWithRequest` takes over 250 ms to answer.
const INTERCEPT_LINKS_SCRIPT = `
  window.onclick = (event) => {
    const link = event.target.closest('a[href]');
    if (!link || link.origin === location.origin || event.defaultPrevented) return;
    event.preventDefault();
    ReactNativeWebView.postMessage('${EXTERNAL_URL_PREFIX}' + link.href);
  };
  true;
`;

/**
 * Shows pages of our origin only; every other address goes to `onExternalUrl`.
 * `onNavigate` gets `{title, canGoBack}`, and `ref` has `goBack()`.
 */
export function DeviceWebView({
  ref,
  url,
  onNavigate,
  onProgress,
  onError,
  onMessage,
  onExternalUrl,
}) {
  const webViewRef = useRef(null);
  useImperativeHandle(ref, () => ({ goBack: () => webViewRef.current.goBack() }));

  function shouldLoadRequest(request) {
    if (isOwnUrl(request.url)) return true;
    onExternalUrl(request.url);
    return false;
  }

  /** A link tapped before the script was injected can still load in place. */
  function leaveExternalPage({ nativeEvent }) {
    if (/^https?:/.test(nativeEvent.url) && !isOwnUrl(nativeEvent.url)) webViewRef.current.goBack();
  }

  function handleMessage({ nativeEvent: { url: senderUrl, data } }) {
    if (!isOwnUrl(senderUrl)) return;
    if (data.startsWith(EXTERNAL_URL_PREFIX)) onExternalUrl(data.slice(EXTERNAL_URL_PREFIX.length));
    else onMessage(data);
  }

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: url }}
      // iOS keeps the session cookie in memory; Android drops earlier cookies at each mount.
      incognito
      allowsInlineMediaPlayback
      decelerationRate={NORMAL_DECELERATION_RATE}
      // `originWhitelist` matches by prefix, so the origin is compared in `shouldLoadRequest`.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={shouldLoadRequest}
      injectedJavaScript={INTERCEPT_LINKS_SCRIPT}
      onLoadStart={leaveExternalPage}
      setSupportMultipleWindows={false}
      onNavigationStateChange={({ title, canGoBack }) => onNavigate({ title, canGoBack })}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onError={onError}
      // The server answers a 4xx with a page of its own.
      onHttpError={({ nativeEvent }) => nativeEvent.statusCode >= 500 && onError()}
      // The operating system can end the page's process, which leaves a blank view.
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      onMessage={handleMessage}
      style={{ backgroundColor: 'transparent' }}
    />
  );
}
