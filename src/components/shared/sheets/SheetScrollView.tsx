import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type ReactNode } from 'react';
import { TextInput, View, type LayoutChangeEvent } from 'react-native';

// Space under the focused input, for its error and the footer's fade.
const INPUT_CLEARANCE = 48;

interface SheetScrollViewProps {
  /** The height of the footer that covers the bottom of this view. */
  footerHeight: number;
  children: ReactNode;
}

/** Scrolls a sheet's content, and keeps the focused input above the keyboard and the footer. */
export function SheetScrollView({ footerHeight, children }: SheetScrollViewProps) {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const viewportHeight = useRef<number>(null);

  function revealFocusedInput() {
    if (!contentRef.current || viewportHeight.current === null) return;
    const visibleHeight = viewportHeight.current - footerHeight;
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const hiddenHeight = top + height + INPUT_CLEARANCE - visibleHeight;
      if (hiddenHeight > 0) scrollRef.current?.scrollTo({ y: hiddenHeight, animated: false });
    });
  }

  function handleLayout(event: LayoutChangeEvent) {
    viewportHeight.current = event.nativeEvent.layout.height;
    revealFocusedInput();
  }

  return (
    <BottomSheetScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
    >
      <View ref={contentRef} onFocus={revealFocusedInput}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
