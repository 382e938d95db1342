import { useEffect, useState } from 'react';
import { Keyboard, Platform, useWindowDimensions } from 'react-native';

/** Less than this cannot hold a header, a text field and a row of buttons. */
const MIN_FULL_LAYOUT_HEIGHT = 260;
const EVENT_PREFIX = Platform.OS === 'ios' ? 'keyboardWill' : 'keyboardDid';

// With "Prefer Cross-Fade Transitions", iOS reports screenY=0 for a keyboard that is hiding.
const getKeyboardTop = (metrics) => metrics.screenY || null;

/**
 * Returns `keyboardTop`, the keyboard's upper edge in the window or null while it is hidden, and
 * `isCompact`, which is true when only the edited field fits above it (a phone in landscape).
 */
export function useKeyboardLayout() {
  const { height } = useWindowDimensions();
  const [keyboardTop, setKeyboardTop] = useState(() =>
    Keyboard.isVisible() ? getKeyboardTop(Keyboard.metrics()) : null,
  );

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`${EVENT_PREFIX}Show`, ({ endCoordinates }) =>
        setKeyboardTop(getKeyboardTop(endCoordinates)),
      ),
      Keyboard.addListener(`${EVENT_PREFIX}Hide`, () => setKeyboardTop(null)),
      // Covers a mount between iOS's two events.
      Keyboard.addListener('keyboardDidHide', () => setKeyboardTop(null)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return { keyboardTop, isCompact: (keyboardTop ?? height) < MIN_FULL_LAYOUT_HEIGHT };
}
