import { useState } from 'react';

/** Returns a view's `{width, height}`, null until it is laid out, and the `onLayout` to give it. */
export function useMeasuredSize() {
  const [size, setSize] = useState(null);
  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width > 0 && layout.height > 0)
      setSize({ width: layout.width, height: layout.height });
  }
  return [size, handleLayout];
}
