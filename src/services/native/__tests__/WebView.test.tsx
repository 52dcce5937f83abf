import { fireEvent, render, screen } from '@testing-library/react-native';

import { WebView } from '../WebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebView(onError = jest.fn()) {
  render(
    <WebView
      uri="https://lintel.test/web?ticket=1"
      accessibilityLabel="Report"
      onError={onError}
    />,
  );
  return screen.getByLabelText('Report');
}

test.each([
  ['https://lintel.test/web/reports', true],
  ['https://lintel.test.example.com/', false],
])('it loads %s: %s', (url, expectedResult) => {
  const { onShouldStartLoadWithRequest } = renderWebView().props;

  expect(onShouldStartLoadWithRequest({ url })).toBe(expectedResult);
});

test.each(['error', 'contentProcessDidTerminate', 'renderProcessGone'])(
  'the event %s is reported as an error',
  (eventName) => {
    const onError = jest.fn();

    fireEvent(renderWebView(onError), eventName, { nativeEvent: {} });

    expect(onError).toHaveBeenCalledTimes(1);
  },
);

test.each([
  [422, 0],
  [502, 1],
])('HTTP status %i reports %i errors', (statusCode, expectedErrorCount) => {
  const onError = jest.fn();

  fireEvent(renderWebView(onError), 'httpError', { nativeEvent: { statusCode } });

  expect(onError).toHaveBeenCalledTimes(expectedErrorCount);
});
