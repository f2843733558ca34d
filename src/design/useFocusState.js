import { useState } from 'react';

/** Returns whether an input has focus, and the props that track it. */
export function useFocusState() {
  const [isFocused, setIsFocused] = useState(false);
  return {
    isFocused,
    focusProps: { onFocus: () => setIsFocused(true), onBlur: () => setIsFocused(false) },
  };
}
