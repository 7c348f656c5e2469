import {createContext, useContext, useRef} from 'react';
import {MIN_TOUCH_SIZE} from '../constants/theme';

// Longer than the double-tap timeouts of iOS and Android.
const DOUBLE_TAP_TIMEOUT_MS = 400;

/** A ref to the app's last accepted button press: `{timeStamp, x, y}`. */
export const LastPressContext = createContext(null);

// `timeStamp` is the time of the touch, even when a slow render delays its event.
function createPress({timeStamp = Date.now(), nativeEvent} = {}) {
  return {timeStamp, x: nativeEvent?.pageX, y: nativeEvent?.pageY};
}

function isDoubleTap(firstPress, secondPress) {
  // NaN for a screen reader's press, which has no position.
  const distance = Math.hypot(
    secondPress.x - firstPress.x,
    secondPress.y - firstPress.y,
  );
  return (
    Math.abs(secondPress.timeStamp - firstPress.timeStamp) <
      DOUBLE_TAP_TIMEOUT_MS &&
    (Number.isNaN(distance) || distance < MIN_TOUCH_SIZE)
  );
}

/**
 * Returns the press handler of a control. It calls `onPress` with no argument,
 * and ignores two kinds of press:
 * - the second tap of a double tap on a button, whichever control is at that
 *   position by then;
 * - a press while the promise that `onPress` returned is pending, unless the
 *   control's `label` has changed since.
 * A control with `isToggle` blocks no later press.
 */
export default function useGuardedPress(onPress, {label, isToggle} = {}) {
  const lastPressRef = useContext(LastPressContext);
  const pendingLabelsRef = useRef(new Set());

  function runButtonAction() {
    const result = onPress();
    const pendingLabels = pendingLabelsRef.current;
    pendingLabels.add(label);
    Promise.resolve(result).finally(() => pendingLabels.delete(label));
  }

  return function handlePress(event) {
    const press = createPress(event);
    if (lastPressRef.current && isDoubleTap(lastPressRef.current, press)) {
      return;
    }
    if (isToggle) {
      onPress();
    } else if (!pendingLabelsRef.current.has(label)) {
      lastPressRef.current = press;
      runButtonAction();
    }
  };
}
