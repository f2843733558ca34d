import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { createResultCache } from '../../services/camera/createResultCache.js';
import { getOnlineAccess } from '../../services/privacy/getOnlineAccess.js';
import { selectReadyLanguageCodes } from '../../store/packs/selectors.js';
import { selectServers } from '../../store/settings/selectors.js';
import { useLanguagePair } from '../useLanguagePair.js';
import { useServices } from '../useServices.js';

/**
 * Returns the `resultCache` of the camera's language pair, and an `availabilityKey` that changes
 * whenever a failed translation might now succeed.
 */
export function useResultCache(feature) {
  const { translator } = useServices();
  const [{ sourceLang, targetLang }] = useLanguagePair('camera');
  const resultCache = useMemo(
    () => createResultCache({ translator, feature, sourceLang, targetLang }),
    [translator, feature, sourceLang, targetLang],
  );
  const availabilityKey = useSelector((state) =>
    String([
      state.device.isConnected,
      getOnlineAccess(feature, state.settings),
      selectServers(state).translateUrl,
      selectReadyLanguageCodes(state),
    ]),
  );
  return { resultCache, availabilityKey };
}
