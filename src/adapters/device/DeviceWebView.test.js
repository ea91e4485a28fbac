import { runInNewContext } from 'node:vm';

import { render } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { DeviceWebView } from './DeviceWebView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

function renderWebView() {
  const handlers = { onError: jest.fn(), onMessage: jest.fn(), onExternalUrl: jest.fn() };
  render(<DeviceWebView url="https://api.test/rules" {...handlers} />);
  return { handlers, props: WebView.mock.lastCall[0] };
}

test.each([
  ['https://api.test/lessons/1', true],
  ['https://api.test.other.example/', false],
  ['https://api.test@other.example/', false],
  ['mailto:hello@makers.example', false],
])('loading %s in place is %s', (url, expected) => {
  const { props } = renderWebView();

  expect(props.onShouldStartLoadWithRequest({ url })).toBe(expected);
});

test('a message from another origin is ignored', () => {
  const { handlers, props } = renderWebView();

  props.onMessage({ nativeEvent: { url: 'https://other.example/', data: 'complete' } });

  expect(handlers.onMessage).not.toHaveBeenCalled();
});

test.each([
  [404, 0],
  [502, 1],
])('HTTP status %i reports %i errors', (statusCode, expectedCount) => {
  const { handlers, props } = renderWebView();

  props.onHttpError({ nativeEvent: { statusCode } });

  expect(handlers.onError).toHaveBeenCalledTimes(expectedCount);
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  '%s reports an error',
  (eventName) => {
    const { handlers, props } = renderWebView();

    props[eventName]();

    expect(handlers.onError).toHaveBeenCalledTimes(1);
  },
);

function clickLink(props, href) {
  const window = {};
  const postMessage = (data) => props.onMessage({ nativeEvent: { url: props.source.uri, data } });
  runInNewContext(props.injectedJavaScript, {
    window,
    location: new URL(props.source.uri),
    ReactNativeWebView: { postMessage },
  });
  const event = { target: { closest: () => new URL(href) }, preventDefault: jest.fn() };
  window.onclick(event);
  return event;
}

test.each([
  ['https://other.example/', 1],
  ['https://api.test/privacy', 0],
])('the page cancels a click on %s %i times', (href, expectedCount) => {
  const event = clickLink(renderWebView().props, href);

  expect(event.preventDefault).toHaveBeenCalledTimes(expectedCount);
});

test('a click on an external link is reported with its address', () => {
  const { handlers, props } = renderWebView();

  clickLink(props, 'https://other.example/');

  expect(handlers.onExternalUrl).toHaveBeenCalledWith('https://other.example/');
});

test('an external page that loaded in place is left', () => {
  const { props } = renderWebView();
  props.ref.current = { goBack: jest.fn() };

  props.onLoadStart({ nativeEvent: { url: 'https://other.example/' } });

  expect(props.ref.current.goBack).toHaveBeenCalledTimes(1);
});
