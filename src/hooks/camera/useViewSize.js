import { useState } from 'react';

/** Returns `[size, onLayout]`. `size` is null until the view has an area, and changes only with it. */
export function useViewSize() {
  const [size, setSize] = useState(null);
  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    if (width * height > 0 && (width !== size?.width || height !== size?.height))
      setSize({ width, height });
  }
  return [size, handleLayout];
}
