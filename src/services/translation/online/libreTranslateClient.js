// The LibreTranslate protocol. Server messages are never copied into errors: they are localized,
// and a server may quote the user's text in them.
import { resolveLanguageCode } from '../../../data/languages.js';
import { AppError, isAbortError } from '../../../utils/AppError.js';
import { requestJson } from '../../../utils/requestJson.js';

// Older servers report the Argos Translate codes.
const SERVER_CODE_ALIASES = { zt: 'zh-Hant', pb: 'pt' };
const REASONS_BY_STATUS = { 401: 'unauthorized', 403: 'unauthorized', 429: 'rateLimited' };
// "request (12) exceeds text limit (10)", for both the batch limit and the character limit.
const LIMIT_MESSAGE = /[(（](\d+)[)）][^(（]*[(（](\d+)[)）]/;

export function createOnlineError(reason, message) {
  return new AppError('onlineFailed', message, { reason });
}

async function sendRequest({ translateUrl, path, ...request }) {
  try {
    return await requestJson({ ...request, url: translateUrl.replace(/\/*$/, path) });
  } catch (error) {
    throw isAbortError(error) ? error : createOnlineError(error.code, error.message);
  }
}

function assertSuccess({ isOk, status, data }, path) {
  if (isOk) return;
  // A server that requires a key answers 400 when there is none, and 403 when it is wrong.
  const isKeyMissing = status === 400 && /\bAPI\b/.test(data?.error);
  const reason = isKeyMissing ? 'unauthorized' : (REASONS_BY_STATUS[status] ?? 'serverError');
  throw createOnlineError(reason, `${path} responded with status=${status}`);
}

/** Resolves a Map from the app's language code to the server's `{ code, targets }`. */
export async function fetchLanguages(request) {
  const response = await sendRequest({ ...request, path: '/languages' });
  assertSuccess(response, '/languages');
  const languages = new Map();
  for (const entry of Array.isArray(response.data) ? response.data : []) {
    if (typeof entry?.code !== 'string') continue;
    const languageCode = resolveLanguageCode(SERVER_CODE_ALIASES[entry.code] ?? entry.code);
    if (languageCode && (entry.code === languageCode || !languages.has(languageCode))) {
      const targets = Array.isArray(entry.targets) ? entry.targets : null;
      languages.set(languageCode, { code: entry.code, targets });
    }
  }
  if (languages.size === 0) {
    throw createOnlineError('invalidResponse', '/languages lists no known language');
  }
  return languages;
}

/**
 * Resolves `{ translatedTexts }`, or the server's `{ limits }` when the request exceeds one:
 * `{ maxTextCount }` or `{ maxTextLength }`.
 */
export async function postTranslation({ texts, source, target, apiKey, ...request }) {
  const body = { q: texts, source, target, format: 'text', ...(apiKey && { api_key: apiKey }) };
  const response = await sendRequest({ ...request, path: '/translate', body });

  const limitMatch = response.status === 400 && LIMIT_MESSAGE.exec(response.data?.error);
  if (limitMatch) {
    const size = Math.max(limitMatch[1], limitMatch[2]);
    const limit = Math.min(limitMatch[1], limitMatch[2]);
    if (size === texts.length && limit > 0 && limit < size) {
      return { limits: { maxTextCount: limit } };
    }
    if (texts.some((text) => [...text].length > limit)) return { limits: { maxTextLength: limit } };
  }
  assertSuccess(response, '/translate');

  const translatedTexts = response.data?.translatedText;
  if (!Array.isArray(translatedTexts) || translatedTexts.length !== texts.length) {
    throw createOnlineError(
      'invalidResponse',
      `translatedText is not an array of length=${texts.length}`,
    );
  }
  return { translatedTexts };
}
