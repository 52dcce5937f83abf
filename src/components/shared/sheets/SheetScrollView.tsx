import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type PropsWithChildren } from 'react';
import { TextInput, View, type LayoutChangeEvent } from 'react-native';

import { theme } from '@/theme/theme';

/** Scrolls a sheet's content, and keeps the focused input in view as the keyboard shortens it. */
export function SheetScrollView({ children }: PropsWithChildren) {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  function revealFocusedInput(event: LayoutChangeEvent) {
    if (!contentRef.current) return;
    const visibleHeight = event.nativeEvent.layout.height;
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const hiddenHeight = top + height + theme.spacing.xl - visibleHeight;
      if (hiddenHeight > 0) scrollRef.current?.scrollTo({ y: hiddenHeight, animated: false });
    });
  }

  return (
    <BottomSheetScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedInput}
    >
      <View ref={contentRef}>{children}</View>
    </BottomSheetScrollView>
  );
}
