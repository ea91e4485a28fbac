import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

/** An iframe. `dev/web_view_bridge.py` makes the page report what a native WebView would. */
export function BrowserWebView({
  ref,
  url,
  onNavigate,
  onProgress,
  onError,
  onMessage,
  onExternalUrl,
}) {
  const frameRef = useRef(null);
  const hasReportedRef = useRef(false);
  useImperativeHandle(ref, () => ({ goBack: () => window.history.back() }));

  const handleMessage = useEffectEvent(({ source, data }) => {
    if (source !== frameRef.current?.contentWindow) return;
    if (data.type === 'message') onMessage(data.value);
    if (data.type === 'externalUrl') onExternalUrl(data.value);
    if (data.type === 'navigation') {
      hasReportedRef.current = true;
      onNavigate(data.value);
    }
  });

  useEffect(() => {
    const listener = (event) => handleMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  // An iframe fires `load` for the browser's own error page too, which has no bridge.
  async function handleLoad() {
    onProgress(1);
    if (hasReportedRef.current) return;
    await fetch(new URL('/ping', url), { method: 'HEAD' }).catch(onError);
  }

  return (
    <iframe
      ref={frameRef}
      title="Web page"
      src={url}
      onLoad={handleLoad}
      style={{ flex: 1, border: 0 }}
    />
  );
}
