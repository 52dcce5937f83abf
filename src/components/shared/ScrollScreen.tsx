import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { theme } from '@/theme/theme';

import { Box } from './Box';
import { Screen, type ScreenProps } from './Screen';
import { useBottomPadding } from './screen-insets';
import { useRefreshControl } from './use-refresh-control';

// Space between the caret and the footer, for the rest of the input and its error.
const CARET_CLEARANCE = 64;

interface ScrollScreenProps extends Omit<ScreenProps, 'onFooterHeightChange'> {
  /** Enables pull to refresh; the spinner shows until the returned promise settles. */
  onRefresh?: () => unknown;
}

/** A Screen whose content scrolls, keeping the focused input above the keyboard and footer. */
export function ScrollScreen({ onRefresh, children, ...screenProps }: ScrollScreenProps) {
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshControl = useRefreshControl(onRefresh);
  const bottomPadding = useBottomPadding();
  const paddingBottom = screenProps.footer ? theme.spacing.m : bottomPadding;

  return (
    <Screen {...screenProps} onFooterHeightChange={setFooterHeight}>
      <Box flex={1} marginHorizontal="bleed">
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + CARET_CLEARANCE}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </KeyboardAwareScrollView>
      </Box>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: theme.spacing.sm, paddingHorizontal: theme.spacing.m },
});
