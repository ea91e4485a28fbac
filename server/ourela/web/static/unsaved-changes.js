// Reports an edited POST form to the app, which then asks for confirmation before leaving the page.
document.addEventListener('input', (event) => {
  if (event.target.form?.method === 'post') window.ReactNativeWebView?.postMessage('form-edited');
});
