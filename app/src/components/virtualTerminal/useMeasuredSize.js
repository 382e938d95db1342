import { useState } from 'react';

/** Returns a view's `{width, height}`, null until it is laid out, and the `onLayout` to give it. */
export function useMeasuredSize() {
  const [size, setSize] = useState(null);
  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    const isUnchanged = width === size?.width && height === size?.height;
    if (width > 0 && height > 0 && !isUnchanged) setSize({ width, height });
  }
  return [size, handleLayout];
}
