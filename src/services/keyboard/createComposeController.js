// Holds the draft of the focused field and commits it or its translation.
// Invariants: the draft exists only in this closure; a commit names the session in which the user
// asked for it; only a change of field discards a draft.
import { getLanguage, isRightToLeft } from '../../data/languages.js';
import { findLengthError } from '../translation/findLengthError.js';
import { createLivePreview } from './createLivePreview.js';
import { deleteBackward, EMPTY_DRAFT, getDraftText, insertText, moveCursor } from './draft.js';
import { matchDraftStyle } from './matchDraftStyle.js';

const UNSPACED_SCRIPTS = ['Hans', 'Hant', 'Jpan'];

/**
 * A session is one showing of the keyboard in a field; the field, and its draft, can outlast it.
 *
 * @param onChange Called when `getState()` has changed.
 * @param onInsert Receives each inserted Translation, except in an incognito field.
 */
export function createComposeController({
  keyboardModule,
  translator,
  clipboard,
  getPair,
  onChange,
  onInsert,
}) {
  let session = null;
  let field = null;
  let suspendedField = null;
  let isComposingPreferred = true;

  const preview = createLivePreview({
    planTranslation: (request) => translator.planTranslation(request),
    async translateText(request) {
      const { text: sourceText, sourceLang, targetLang } = request;
      const { translatedText, engine } = await translator.translateText(request);
      const styledText = matchDraftStyle(translatedText, sourceText, targetLang);
      return { sourceText, translatedText: styledText, sourceLang, targetLang, engine };
    },
    onChange,
  });

  const getSourceText = () => getDraftText(field.draft).trim();

  function refreshPreview() {
    if (!session) return;
    const request = { ...getPair(), feature: 'keyboard', isOnlineBlocked: field.isIncognito };
    preview.updateRequest({ ...request, text: getSourceText() });
    onChange();
  }

  function updateDraft(draft) {
    field.draft = draft;
    showNotice(null);
  }

  function showNotice(notice) {
    if (session) session.notice = notice;
    refreshPreview();
  }

  function typeText(text) {
    const draft = insertText(field.draft, text.replace(/\r\n?/g, '\n'));
    if (findLengthError(getDraftText(draft))) showNotice('inputTooLong');
    else updateDraft(draft);
  }

  /** Empties the draft at once, so that later keys start a new one, and restores it on failure. */
  async function commitDraftAs(text, languageCode) {
    const targetField = field;
    const draftText = getDraftText(field.draft);
    const separator = UNSPACED_SCRIPTS.includes(getLanguage(languageCode).script) ? '' : ' ';
    const commit = keyboardModule.commitText(session.id, text, separator).catch(() => false);
    updateDraft(EMPTY_DRAFT);
    if (await commit) return true;
    targetField.draft = { ...targetField.draft, before: draftText + targetField.draft.before };
    targetField.isComposing = true;
    if (targetField === field) showNotice('insertFailed');
    return false;
  }

  const insertOriginal = () => commitDraftAs(getDraftText(field.draft), getPair().sourceLang);

  async function insertTranslation() {
    const targetSession = session;
    const { isIncognito } = field;
    const translation = await preview.resolveResult();
    // The preview is read again because a second press may have inserted it already.
    if (!translation || session !== targetSession || preview.getState().status !== 'ready') return;
    const isInserted = await commitDraftAs(translation.translatedText, translation.targetLang);
    if (isInserted && !isIncognito) onInsert(translation);
  }

  /** Returns what the action key does instead of the field's action, or null. */
  function getEnterAction() {
    if (!getDraftText(field.draft)) return null;
    return ['pending', 'ready'].includes(preview.getState().status) ? 'insert' : 'insertOriginal';
  }

  function moveDraftCursor({ isRightward }) {
    const isForward = isRightward !== isRightToLeft(getPair().sourceLang);
    updateDraft(moveCursor(field.draft, { isForward }));
  }

  const draftKeyHandlers = {
    text: typeText,
    backspace: () => updateDraft(deleteBackward(field.draft)),
    cursorLeft: () => moveDraftCursor({ isRightward: false }),
    cursorRight: () => moveDraftCursor({ isRightward: true }),
    enter: () => (getEnterAction() === 'insert' ? insertTranslation() : insertOriginal()),
    switch() {
      insertOriginal();
      keyboardModule.sendKey(session.id, 'switch', '');
    },
  };

  function handleKey({ type, text, isRepeat }) {
    const startsDraft = type === 'text' && text !== ' ' && field.isComposing;
    const isDraftKey = startsDraft || getDraftText(field.draft) !== '';
    // A held backspace stops at the start of the draft instead of deleting the field's text.
    if (isRepeat && !isDraftKey && session.wasDraftKey) return;
    session.wasDraftKey = isDraftKey;
    if (isDraftKey) draftKeyHandlers[type](text);
    else keyboardModule.sendKey(session.id, type, text);
  }

  async function pasteText() {
    const targetSession = session;
    const text = await clipboard.readText().catch(() => '');
    if (session !== targetSession || !field.isComposing) return;
    if (text.trim()) typeText(text);
    else showNotice('clipboardEmpty');
  }

  function setComposing(isComposing) {
    isComposingPreferred = isComposing;
    field.isComposing = isComposing;
    if (!isComposing && getDraftText(field.draft)) insertOriginal();
    else showNotice(null);
  }

  function startSession({ sessionId, fieldKey, isIncognito, isLandscape, hasTyped }) {
    if (field?.key !== fieldKey) {
      // Composing after keys have reached the field directly would split a word.
      const isComposing = isComposingPreferred && !hasTyped;
      field =
        suspendedField?.key === fieldKey
          ? suspendedField
          : { key: fieldKey, isIncognito, isComposing, draft: EMPTY_DRAFT };
      preview.resetPreview();
    }
    suspendedField = null;
    session = { id: sessionId, isLandscape, notice: null, pickerSide: null };
    refreshPreview();
  }

  function endSession({ isFieldClosed }) {
    session = null;
    if (isFieldClosed) field = null;
    preview.resetPreview();
  }

  return {
    /** Returns null while the keyboard is hidden or in a field that it does not translate. */
    getState: () =>
      session && {
        sessionId: session.id,
        isLandscape: session.isLandscape,
        notice: session.notice,
        pickerSide: session.pickerSide,
        pickerInitial: session.pickerInitial,
        draft: field.draft,
        isComposing: field.isComposing,
        isIncognito: field.isIncognito,
        enterAction: getEnterAction(),
        preview: preview.getState(),
      },
    startSession,
    endSession,
    refreshPreview,
    showNotice,
    // The functions below require a session.
    handleKey,
    insertTranslation,
    pasteText,
    setComposing,
    setPicker(pickerSide, pickerInitial) {
      Object.assign(session, { pickerSide, pickerInitial });
      onChange();
    },
    retryTranslation() {
      preview.resetPreview();
      refreshPreview();
    },
    /** Keeps the draft for a return to this field, when the keyboard itself opens the app. */
    suspendField() {
      suspendedField = field;
    },
  };
}
