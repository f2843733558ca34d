import { getLanguage } from '../../data/languages.js';
import { matchInitialCase } from '../translation/text/letterCase.js';

// Final punctuation, then any emoji. Only the end of a text is searched, in constant time.
const ENDING =
  /([ \u00a0\u202f]?[.!?…。！？؟।۔։]*)([\s\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}\u200d\ufe0f]*)$/u;
const MAX_ENDING_LENGTH = 64;
const ASCII_MARKS = {
  '…': '...',
  '。': '.',
  '।': '.',
  '۔': '.',
  '։': '.',
  '！': '!',
  '？': '?',
  '؟': '?',
};
const FULL_WIDTH_MARKS = { '...': '…', '.': '。', '!': '！', '?': '？' };
const MARKS_BY_SCRIPT = {
  Arab: { '?': '؟' },
  Beng: { '.': '।' },
  Deva: { '.': '।' },
  Hans: FULL_WIDTH_MARKS,
  Hant: FULL_WIDTH_MARKS,
  Jpan: FULL_WIDTH_MARKS,
};
// These scripts have sentence marks of their own, or none, so the engine's ending is kept.
const UNMATCHED_SCRIPTS = ['Armn', 'Ethi', 'Khmr', 'Laoo', 'Mymr', 'Thai'];

function splitEnding(text) {
  const [ending, marks, emoji] = ENDING.exec(text.slice(-MAX_ENDING_LENGTH));
  const asciiMarks = marks.trim().replace(/./g, (mark) => ASCII_MARKS[mark] ?? mark);
  const body = text.slice(0, text.length - ending.length);
  return { body, asciiMarks, suffix: asciiMarks ? emoji : ending };
}

function localizeMarks(asciiMarks, targetLang) {
  const marks = MARKS_BY_SCRIPT[getLanguage(targetLang).script];
  const space = targetLang === 'fr' && /^[!?]/.test(asciiMarks) ? ' ' : '';
  return space + asciiMarks.replace(/\.{3}|./g, (mark) => marks?.[mark] ?? mark);
}

function matchFinalPunctuation(translation, draftText, targetLang) {
  const draftMarks = splitEnding(draftText).asciiMarks;
  const { body, asciiMarks, suffix } = splitEnding(translation);
  // In many languages only the question mark distinguishes a question from a statement.
  const isQuestionLost = asciiMarks.includes('?') && !draftMarks.includes('?');
  const isAbbreviation = asciiMarks === '.' && /\p{L}\. ?\p{L}$/u.test(body.slice(-4));
  // A semicolon is the Greek question mark, and a quotation may hold its own final mark.
  const hasOtherEnding = /[;\u037e"”»」]$/.test(body);
  if (
    asciiMarks === draftMarks ||
    isQuestionLost ||
    hasOtherEnding ||
    UNMATCHED_SCRIPTS.includes(getLanguage(targetLang).script)
  ) {
    return translation;
  }
  const sentence = draftMarks.includes('!') ? body : body.replace(/¡([^¡!]*)$/, '$1');
  return sentence + (isAbbreviation ? '.' : '') + localizeMarks(draftMarks, targetLang) + suffix;
}

/** Gives `translation` the initial case and final punctuation of `draftText`, for either engine. */
export function matchDraftStyle(translation, draftText, targetLang) {
  const punctuatedText = matchFinalPunctuation(translation.trim(), draftText, targetLang);
  return matchInitialCase(punctuatedText, draftText, targetLang);
}
