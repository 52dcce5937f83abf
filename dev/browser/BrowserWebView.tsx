import type { WebViewProps } from '@/services/types';

/** A frame hides its navigations from the page around it, so `shouldLoadUrl` is never called. */
export function BrowserWebView({ uri, accessibilityLabel, onLoad }: WebViewProps) {
  return (
    <iframe src={uri} title={accessibilityLabel} onLoad={onLoad} style={{ flex: 1, border: 0 }} />
  );
}
