import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectIsForeground } from '../store/device/deviceSlice.js';

/** True while this screen is focused and the app is in the foreground. */
export function useIsScreenActive() {
  const isForeground = useSelector(selectIsForeground);
  return useIsFocused() && isForeground;
}
