import { render, screen } from '@testing-library/react-native';
import { CallView } from '../../src/device/native/CallView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const ROOM_URL = 'https://video.example/group/a/?token=b';

function renderWebViewProps(onError = jest.fn()) {
  render(<CallView url={ROOM_URL} injectedScript="join()" onLoad={jest.fn()} onError={onError} />);
  return screen.root.props;
}

test('the room loads with the join script and inline media', () => {
  expect(renderWebViewProps()).toMatchObject({
    source: { uri: ROOM_URL },
    injectedJavaScript: 'join()',
    onMessage: expect.any(Function),
    allowsInlineMediaPlayback: true,
    mediaPlaybackRequiresUserAction: false,
    mediaCapturePermissionGrantType: 'grantIfSameHostElsePrompt',
  });
});

test.each([
  [ROOM_URL, true],
  ['https://video.example/group/a/', true],
  ['http://video.example/group/a/', false],
  ['https://video.example.other.example/', false],
  ['https://video.example@other.example/', false],
  ['tel:+905321234567', false],
])('navigation to %s is allowed: %s', (url, expected) => {
  expect(renderWebViewProps().onShouldStartLoadWithRequest({ url })).toBe(expected);
});

test.each(['onError', 'onHttpError', 'onContentProcessDidTerminate', 'onRenderProcessGone'])(
  '%s is reported as an error',
  (propName) => {
    const onError = jest.fn();

    renderWebViewProps(onError)[propName]();

    expect(onError).toHaveBeenCalledTimes(1);
  },
);
