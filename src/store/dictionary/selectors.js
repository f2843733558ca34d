import { getOnlineAccess } from '../../services/privacy/getOnlineAccess.js';
import { selectIsConnected } from '../device/deviceSlice.js';
import { selectServers } from '../settings/selectors.js';

/** Returns why no word can be looked up now, or null. */
export function selectDictionaryBlockReason(state) {
  if (getOnlineAccess('dictionary', state.settings) !== 'allowed') return 'onlineDenied';
  if (!selectIsConnected(state)) return 'offline';
  return selectServers(state).dictionaryUrl ? null : 'serverNotConfigured';
}
