import {
  describeTranslationError,
  getDownloadableLanguageCodes,
} from '../../i18n/describeTranslationError.js';
import { getLanguageName } from '../../i18n/languageNames.js';

const ALERT_ICON = 'alert-circle-outline';

// `rows` names the buttons, row by row. A prompt is not a failure, so the bubble keeps its colour.
const PRESENTATIONS = {
  consentRequired: { icon: 'cloud-outline', isPrompt: true, rows: ['download', 'allowOnline'] },
  voiceConsentRequired: { icon: 'cloud-outline', isPrompt: true, rows: ['allowVoice'] },
  lowConfidence: { icon: 'help-circle-outline', isPrompt: true, rows: ['candidates', 'source'] },
  sameLanguage: { icon: 'checkmark-circle-outline', isPrompt: true, rows: ['target'] },
  packMissing: { icon: 'cloud-offline-outline', rows: ['download', 'preferenceOrRetry'] },
  serverNotConfigured: { icon: 'server-outline', rows: ['download', 'servers'] },
  onlineFailed: { icon: 'cloud-offline-outline', rows: ['retry'] },
  languageUnsupported: { icon: 'server-outline', rows: ['packs', 'servers'] },
  deviceFailed: { icon: ALERT_ICON, rows: ['retry', 'packs'] },
  inputTooLong: { icon: ALERT_ICON, rows: [] },
  noText: { icon: 'search-outline', rows: ['images', 'source'] },
  noImageText: { icon: 'image-outline', rows: ['source'] },
  scriptUnsupported: { icon: 'image-outline', rows: ['source'] },
  recognitionFailed: { icon: 'image-outline', rows: ['retryImages'] },
  screenSecure: { icon: 'lock-closed-outline', rows: [] },
  screenshotUnsupported: { icon: 'image-outline', rows: [] },
  tooManyNodes: { icon: ALERT_ICON, rows: [] },
  captureFailed: { icon: ALERT_ICON, rows: [] },
};
const DEFAULT_PRESENTATION = { icon: ALERT_ICON, rows: ['retry'] };

/** A running or failed download opens the Packs screen, which has its details and actions. */
function createDownloadButton(languageCode, pack, t) {
  const language = getLanguageName(languageCode, t);
  if (pack?.state === 'downloading' || pack?.state === 'failed') {
    const percent = Math.floor(pack.progress * 100);
    return {
      label: t(`bubble:pack.${pack.state}`, { language, percent }),
      variant: 'accent',
      action: { type: 'openScreen', path: 'packs', argument: languageCode },
    };
  }
  return {
    label: t('bubble:pack.download', { language }),
    variant: 'primary',
    action: { type: 'downloadPack', languageCode },
  };
}

function createButtonRows({ problem, session, isDeviceOnly, getPack, t }) {
  const createButton = (labelKey, type, parameters) => ({
    label: t(labelKey),
    action: { type, ...parameters },
  });
  const createLink = (labelKey, path) => [
    createButton(`errorActions.${labelKey}`, 'openScreen', { path }),
  ];
  const createChooser = (side) => [
    createButton('errorActions.chooseLanguage', 'openPicker', { side }),
  ];
  const createConsentButtons = (type) => [
    createButton('consent.once', type, { isPermanent: false }),
    createButton('consent.always', type, { isPermanent: true }),
  ];
  const retry = [createButton('retry', 'retryTranslation')];
  return {
    retry,
    retryImages: [createButton('retry', 'recognizeImages')],
    preferenceOrRetry: isDeviceOnly ? createLink('changePreference', 'settings') : retry,
    packs: createLink('openPacks', 'packs'),
    servers: createLink('openServers', 'servers'),
    source: createChooser('sourceLang'),
    target: createChooser('targetLang'),
    images: session.ocrOutcome
      ? []
      : [createButton('bubble:toolbar.readImages', 'recognizeImages')],
    allowOnline: createConsentButtons('allowOnline'),
    allowVoice: createConsentButtons('allowVoice'),
    download: getDownloadableLanguageCodes(problem).map((languageCode) =>
      createDownloadButton(languageCode, getPack(languageCode), t),
    ),
    candidates: (problem.details?.candidates ?? []).map((languageCode) => ({
      label: getLanguageName(languageCode, t),
      variant: 'accent',
      action: { type: 'selectLanguage', side: 'sourceLang', languageCode },
    })),
  };
}

function describeText({ problem, session, isDeviceOnly, t }) {
  const { code, details = {} } = problem;
  const language = getLanguageName(details.languageCode ?? session.pair.targetLang, t);
  if (code === 'voiceConsentRequired') {
    return { title: t('speech:consent.title'), message: t('speech:consent.message', { language }) };
  }
  const parameters = { language, limit: details.limit };
  const isBlockedByPreference = code === 'packMissing' && isDeviceOnly;
  return {
    title: t(`bubble:problems.${code}.title`, {
      ...parameters,
      defaultValue: describeTranslationError(problem, t),
    }),
    message: isBlockedByPreference
      ? t('errorActions.deviceOnlyHint')
      : t(`bubble:problems.${code}.message`, { ...parameters, defaultValue: '' }),
  };
}

/**
 * Returns `{ icon, title, message, isPrompt, buttonRows }` for the problem of a session.
 *
 * @param context `{ problem, session, isDeviceOnly, getPack, t }`
 */
export function describeProblem(context) {
  const { icon, isPrompt, rows } = PRESENTATIONS[context.problem.code] ?? DEFAULT_PRESENTATION;
  const buttonRows = createButtonRows(context);
  return {
    ...describeText(context),
    icon,
    isPrompt,
    buttonRows: rows.map((name) => buttonRows[name]).filter((buttons) => buttons.length > 0),
  };
}
