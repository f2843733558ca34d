import { AUTO_LANGUAGE } from '../../data/languages.js';
import { AppError } from '../../utils/AppError.js';
import { getOnlineAccess } from '../privacy/getOnlineAccess.js';
import { isChineseScriptPair } from './text/chineseScript.js';

function createFailure(code, message, details) {
  return { error: new AppError(code, message, details) };
}

/**
 * Chooses the engine for a language pair. Ready packs always win; the online engine needs the
 * user's permission for `feature`, a connection and a server.
 *
 * @returns {{ engine: 'device' | 'online' } | { error: AppError }}
 */
export function selectEngine(
  { sourceLang, targetLang, feature, hasConsent = false, isOnlineBlocked = false },
  { readyLanguageCodes, settings, isConnected, translateUrl },
) {
  if (sourceLang === targetLang) {
    return createFailure('sameLanguage', `sourceLang and targetLang are both ${targetLang}`, {
      languageCode: targetLang,
    });
  }
  if (isChineseScriptPair(sourceLang, targetLang)) return { engine: 'device' };

  const languageCodes = [sourceLang, targetLang].filter(
    (code) => code !== AUTO_LANGUAGE && !readyLanguageCodes.includes(code),
  );
  const hasReadySource = readyLanguageCodes.some((code) => code !== targetLang);
  if (languageCodes.length === 0 && hasReadySource) return { engine: 'device' };

  const access = isOnlineBlocked ? 'denied' : getOnlineAccess(feature, settings);
  if (access === 'denied' || !isConnected) {
    return createFailure('packMissing', `No pack is installed for languageCodes=${languageCodes}`, {
      languageCodes,
    });
  }
  if (!translateUrl) {
    return createFailure('serverNotConfigured', 'translateUrl is not set', { languageCodes });
  }
  if (access === 'ask' && !hasConsent) {
    return createFailure('consentRequired', `feature=${feature} needs consent to go online`, {
      feature,
      languageCodes,
    });
  }
  return { engine: 'online' };
}
