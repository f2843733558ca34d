const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;
const SCHEME_PREFIX = /^[a-z][a-z\d+.-]*:\/\//i;

/**
 * Validates a typed server address. An empty address is valid and means "use the default".
 * A missing scheme is read as HTTPS.
 *
 * @returns {{ url: string } | { errorCode: 'invalid' | 'insecure' | 'hasExtraParts' }}
 */
export function parseServerUrl(text) {
  const address = text.trim();
  if (address === '') return { url: '' };
  let url;
  try {
    url = new URL(SCHEME_PREFIX.test(address) ? address : `https://${address}`);
  } catch {
    return { errorCode: 'invalid' };
  }
  if (/\s/.test(address) || /^https?$/.test(url.hostname)) return { errorCode: 'invalid' };
  const isLoopbackHttp = url.protocol === 'http:' && LOOPBACK_HOSTNAME.test(url.hostname);
  if (url.protocol !== 'https:' && !isLoopbackHttp) return { errorCode: 'insecure' };
  if (url.username || url.password || url.search || url.hash) return { errorCode: 'hasExtraParts' };
  return { url: url.origin + url.pathname.replace(/\/+$/, '') };
}

/** Merges the user's overrides over the build's defaults. An invalid default counts as unset. */
export function resolveServers(overrides, defaultServers) {
  const resolveUrl = (key) => overrides[key] || parseServerUrl(defaultServers[key] ?? '').url || '';
  return {
    translateUrl: resolveUrl('translateUrl'),
    dictionaryUrl: resolveUrl('dictionaryUrl'),
    packsUrl: resolveUrl('packsUrl'),
    apiKey: overrides.apiKey,
  };
}
