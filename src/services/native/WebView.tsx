import { WebView as NativeWebView } from 'react-native-webview';

import { theme } from '@/theme/theme';

import type { WebViewProps } from '../types';

export function WebView({ uri, accessibilityLabel, onLoad, onError, shouldLoadUrl }: WebViewProps) {
  const originPrefix = `${new URL(uri).origin}/`;

  return (
    <NativeWebView
      source={{ uri }}
      accessibilityLabel={accessibilityLabel}
      style={{ backgroundColor: theme.colors.background }}
      // The page's session cookie must not outlive the screen: the phone may be shared.
      incognito
      onLoad={onLoad}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      onHttpError={({ nativeEvent }) => {
        if (nativeEvent.statusCode >= 500) onError?.();
      }}
      onShouldStartLoadWithRequest={({ url }) =>
        url.startsWith(originPrefix) && (shouldLoadUrl?.(url) ?? true)
      }
    />
  );
}
