import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { colors } from '../../theme';
import type { CallViewProps } from '../types';

// WebView opens a URL outside `originWhitelist` in the browser, so every URL passes it and the handler decides.
const ALL_ORIGINS = ['*'];

export function CallView({ url, injectedScript, onLoad, onError }: CallViewProps) {
  const { origin } = new URL(url);

  return (
    <WebView
      style={styles.webView}
      source={{ uri: url }}
      injectedJavaScript={injectedScript}
      // iOS runs `injectedJavaScript` only when `onMessage` is set.
      onMessage={() => undefined}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={(request) => request.url.startsWith(`${origin}/`)}
      setSupportMultipleWindows={false}
      incognito
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      mediaCapturePermissionGrantType="grantIfSameHostElsePrompt"
      onLoad={onLoad}
      onError={onError}
      onHttpError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: colors.background },
});
