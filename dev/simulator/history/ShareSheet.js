import { formatBytes } from '../../../src/utils/formatBytes.js';
import { ButtonControl } from '../controls.js';
import { SystemWindow } from '../SystemDialog.js';
import { useSessionValue } from '../useSimulator.js';
import './shareSheet.css';

const MAX_PREVIEW_LENGTH = 4000;

function downloadFile(file) {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  URL.revokeObjectURL(href);
}

export function ShareSheet() {
  const [share, setShare] = useSessionValue('share');
  if (!share) return null;
  const { contents, fileName, mimeType } = share;
  const file = fileName && new File([contents], fileName, { type: mimeType });
  return (
    <SystemWindow title="Share" isSheet>
      {file && (
        <p>
          <strong>{fileName}</strong> · {formatBytes(file.size)}
        </p>
      )}
      <pre className="sim-share-preview" role="group" aria-label="Preview" tabIndex={0}>
        {contents.slice(0, MAX_PREVIEW_LENGTH)}
        {contents.length > MAX_PREVIEW_LENGTH && '…'}
      </pre>
      {file ? (
        <ButtonControl label="Download" onClick={() => downloadFile(file)} />
      ) : (
        <ButtonControl label="Copy text" onClick={() => navigator.clipboard.writeText(contents)} />
      )}
      <ButtonControl label="Done" onClick={() => setShare(null)} />
    </SystemWindow>
  );
}
