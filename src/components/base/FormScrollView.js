import {
  createContext,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import {Keyboard, ScrollView} from 'react-native';

// Margins above and below the input, for the field's label and error message.
const LABEL_HEIGHT = 36;
const ERROR_HEIGHT = 48;

/**
 * A text input calls this with its ref when it gains focus. With `autoFocus`
 * that can precede the attachment of the ref.
 */
export const InputFocusContext = createContext(() => {});

/**
 * A ScrollView that keeps its focused text input visible. It belongs inside a
 * KeyboardAvoidingView, which shrinks it but does not scroll it. A FlatList can
 * use it as its scroll component.
 */
export default function FormScrollView({
  ref,
  onLayout,
  onScroll,
  ...scrollViewProps
}) {
  const scrollViewRef = useRef(null);
  useImperativeHandle(ref, () => scrollViewRef.current, []);
  const viewportRef = useRef({top: 0, height: Infinity});
  // The ref of the input that gained focus last.
  const lastInputRef = useRef(null);

  const revealFocusedInput = useCallback(() => {
    const input = lastInputRef.current?.current;
    const scrollView = scrollViewRef.current;
    if (!scrollView || !input?.isFocused()) {
      return;
    }
    input.measureLayout(scrollView.getInnerViewRef(), (x, y, width, height) => {
      const viewport = viewportRef.current;
      const minTop = Math.min(
        y + height + ERROR_HEIGHT - viewport.height,
        // An input that is taller than the viewport shows its first line.
        y - LABEL_HEIGHT,
      );
      if (viewport.top < minTop) {
        scrollView.scrollTo({y: minTop});
      } else if (viewport.top > y + height) {
        scrollView.scrollTo({y: y - LABEL_HEIGHT});
      }
    });
  }, []);

  const handleInputFocus = useCallback(
    inputRef => {
      lastInputRef.current = inputRef;
      revealFocusedInput();
    },
    [revealFocusedInput],
  );

  // iOS animates the new height, and until then limits `scrollTo` by the old one.
  useEffect(() => {
    const listener = Keyboard.addListener(
      'keyboardDidShow',
      revealFocusedInput,
    );
    return () => listener.remove();
  }, [revealFocusedInput]);

  function handleLayout(event) {
    viewportRef.current.height = event.nativeEvent.layout.height;
    revealFocusedInput();
    onLayout?.(event);
  }

  function handleScroll(event) {
    viewportRef.current.top = event.nativeEvent.contentOffset.y;
    onScroll?.(event);
  }

  return (
    <InputFocusContext value={handleInputFocus}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onLayout={handleLayout}
        onScroll={handleScroll}
        {...scrollViewProps}
      />
    </InputFocusContext>
  );
}
