import { useDispatch, useSelector } from 'react-redux';
import { updateSettings } from '../store/settings/settingsSlice.js';

/** Returns the `value` and `onValueChange` props that bind a control to the setting `name`. */
export function useSetting(name) {
  const dispatch = useDispatch();
  return {
    value: useSelector((state) => state.settings[name]),
    onValueChange: (value) => dispatch(updateSettings({ [name]: value })),
  };
}
