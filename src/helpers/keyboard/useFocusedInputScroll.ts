import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type View } from 'react-native';

/** Leaves room for the field's label and character count at the largest text size. */
const LABEL_OFFSET = 48;

type ScrollRefs = { scrollRef: RefObject<ScrollView | null>; contentRef: RefObject<View | null> };

/**
 * Scrolls the focused input to the top when the keyboard opens, so that its error and button stay
 * visible too. `contentRef` is the view at the top of the scroll content that holds the inputs.
 */
export function useFocusedInputScroll(): ScrollRefs {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y: y - LABEL_OFFSET }),
      );
    });
    return () => subscription.remove();
  }, []);

  return { scrollRef, contentRef };
}
