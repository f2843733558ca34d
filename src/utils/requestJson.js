import { AppError, throwIfAborted } from './AppError.js';

export const ONLINE_TIMEOUT_MS = 15000;
const MAX_RESPONSE_BYTES = 2_000_000;

function assertResponseSize(sizeBytes) {
  if (sizeBytes > MAX_RESPONSE_BYTES) {
    throw new AppError(
      'responseTooLarge',
      `Response of sizeBytes=${sizeBytes} exceeds the limit of ${MAX_RESPONSE_BYTES}`,
      { limit: MAX_RESPONSE_BYTES },
    );
  }
}

async function readLimitedText(response) {
  assertResponseSize(Number(response.headers.get('content-length')));
  if (!response.body) return '';
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let sizeBytes = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    sizeBytes += chunk.value.byteLength;
    assertResponseSize(sizeBytes);
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text + decoder.decode();
}

function parseJsonOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Sends a GET, or a JSON POST when `body` is given, and resolves `{ status, isOk, data }` for any
 * HTTP status. `data` is null when the response is not JSON.
 *
 * Rejects with an AppError whose code is `aborted`, `timeout`, `unreachable` or `responseTooLarge`.
 * Messages omit `url`, which can contain user text.
 */
export async function requestJson({ fetch, url, body, signal, timeoutMs = ONLINE_TIMEOUT_MS }) {
  throwIfAborted(signal);
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timeoutId = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(url, {
      method: body ? 'POST' : 'GET',
      headers: { Accept: 'application/json', ...(body && { 'Content-Type': 'application/json' }) },
      body: body && JSON.stringify(body),
      credentials: 'omit',
      signal: controller.signal,
    });
    const data = parseJsonOrNull(await readLimitedText(response));
    return { status: response.status, isOk: response.ok, data };
  } catch (error) {
    throwIfAborted(signal);
    if (controller.signal.aborted) {
      throw new AppError('timeout', `No response within timeoutMs=${timeoutMs}`);
    }
    abortRequest();
    throw error instanceof AppError ? error : new AppError('unreachable', 'The connection failed');
  } finally {
    clearTimeout(timeoutId);
    signal?.removeEventListener('abort', abortRequest);
  }
}
