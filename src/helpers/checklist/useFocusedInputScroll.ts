import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type View } from 'react-native';

/** Leaves room for the field's label and character count at the largest text size. */
const LABEL_OFFSET = 48;

type FormRefs = { scrollRef: RefObject<ScrollView | null>; formRef: RefObject<View | null> };

/**
 * Scrolls the focused input to the top when the keyboard opens, which iOS does not do for a
 * multiline input. `formRef` is the view at the top of the scroll content that holds the inputs.
 */
export function useFocusedInputScroll(): FormRefs {
  const scrollRef = useRef<ScrollView>(null);
  const formRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!formRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(formRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y: y - LABEL_OFFSET }),
      );
    });
    return () => subscription.remove();
  }, []);

  return { scrollRef, formRef };
}
