import { Text } from 'react-native';

import type { WebViewProps } from '@/services/types';

/** Shows the address as text. A test finishes loading with `fireEvent(element, 'load')`. */
export function FakeWebView({ uri, accessibilityLabel }: WebViewProps) {
  return <Text aria-label={accessibilityLabel}>{uri}</Text>;
}
