import { useEffect } from 'react';
import { useServices } from '../../../src/hooks/useServices.js';
import { SAMPLE_PACK_VERSION } from '../../fakes/translation/samplePack.js';
import { useSessionValue } from '../useSimulator.js';
import { PackBuildStatus } from './PackBuildStatus.js';

async function replaceSamplePacks(packManager, builtLanguageCodes) {
  await packManager.waitUntilReconciled();
  for (const languageCode of builtLanguageCodes) {
    if (packManager.getInstalledPack(languageCode)?.version === SAMPLE_PACK_VERSION) {
      packManager.downloadPack(languageCode);
    }
  }
}

/** Updates installed samples to real packs, and explains a download that waits for the build. */
export function PackBuildLayer() {
  const { packManager } = useServices();
  const [builtLanguageCodes] = useSessionValue('builtLanguageCodes');
  const [isWaiting] = useSessionValue('isWaitingForPackBuild', false);
  // Every poll returns a new array.
  const builtCodesKey = builtLanguageCodes?.join();
  useEffect(() => {
    if (builtCodesKey) replaceSamplePacks(packManager, builtCodesKey.split(','));
  }, [builtCodesKey, packManager]);

  if (!isWaiting) return null;
  return (
    <div className="pack-build-notice" role="status">
      <strong>Simulator: the download starts when the build ends</strong>
      <PackBuildStatus />
    </div>
  );
}
