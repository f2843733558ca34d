import { getLanguage } from '../../../src/data/languages.js';
import { useSessionValue } from '../useSimulator.js';
import './packs.css';

export function PackBuildStatus() {
  const [build] = useSessionValue('packBuild', {});
  const [builtCodes] = useSessionValue('builtLanguageCodes', []);
  if (build.state === 'building') {
    return (
      <label className="pack-build-status">
        Building the real {getLanguage(build.languageCode).name} pack:{' '}
        {Math.floor(build.progress * 100)}%. {build.message}.
        <progress value={build.progress} />
      </label>
    );
  }
  const builtNames = builtCodes.map((code) => getLanguage(code).name).join(', ');
  return (
    <p className="pack-build-status">
      {builtNames ? `Real models: ${builtNames}. Other packs are` : 'All packs are'} samples that
      know a fixed list of sentences.
      {build.state === 'failed' && ` The real pack was not built: ${build.message}`}
    </p>
  );
}
