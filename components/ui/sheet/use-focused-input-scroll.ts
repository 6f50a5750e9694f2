import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef } from 'react';
import { TextInput } from 'react-native';
import type { LayoutChangeEvent, View } from 'react-native';

/** Room under the input for two lines of its hint or error. */
const INPUT_MARGIN = 56;

/** Scrolls the focused input into view when its scroll view is resized, as by the keyboard. */
export function useFocusedInputScroll() {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  function handleScrollViewLayout(event: LayoutChangeEvent) {
    const viewportHeight = event.nativeEvent.layout.height;
    if (!contentRef.current) return;

    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const offset = Math.min(top, top + height + INPUT_MARGIN - viewportHeight);
        scrollViewRef.current?.scrollTo({ y: Math.max(0, offset), animated: false });
      },
    );
  }

  return { scrollViewRef, contentRef, handleScrollViewLayout };
}
