/** Calls `onChange(value, previousValue)` when the selected value changes. Returns unsubscribe. */
export function observeStore(store, selectValue, onChange) {
  let value = selectValue(store.getState());
  return store.subscribe(() => {
    const previousValue = value;
    value = selectValue(store.getState());
    if (value !== previousValue) onChange(value, previousValue);
  });
}
