// Scores the languages of one text: by script, then as a common phrase, then with the model.
import { sumBy } from 'es-toolkit/math';
import { LANGUAGES, resolveLanguageCode } from '../../../data/languages.js';
import { findCommonPhraseLanguages } from '../commonPhrases.js';
import { CHINESE_SCRIPT_CODES, classifyChineseScript } from '../text/chineseScript.js';
import { convertToLowercase, hasUppercase } from '../text/letterCase.js';
import { measureTextLength } from '../text/measureTextLength.js';
import { normalizeText } from '../text/normalizeText.js';
import { removeProtectedSpans } from '../text/protectedSpans.js';
import { findScriptRuns, getScript, hasNonLatinLetters } from '../text/scripts.js';
import { measureWordCoverage } from './everydayWords.js';
import { createOrthographyCheck } from './orthography.js';

// More text than this no longer changes the answer.
const MAX_SAMPLE_LENGTH = 300;
// Latin names are common in the text of other scripts, and the reverse is rare.
const LATIN_WORD_WEIGHT = 0.5;
const LATIN_NAME_WEIGHT = 0.15;
// Han characters are Japanese or Korean when accompanied by at least this much kana or Hangul.
const MIN_PHONETIC_SHARE = 0.08;
const COMMON_PHRASE_WEIGHT = 4;
const EVERYDAY_WORD_WEIGHT = 15;
// The score assumed for a language that lists the words but that the model ruled out.
const EVERYDAY_WORD_FLOOR = 0.05;
// Above this probability the model needs no second opinion.
const DECISIVE_SCORE = 0.95;
// The model rules Chinese out for some Chinese sentences.
const MIN_CHINESE_SCORE = 0.05;
const PREFERRED_WEIGHT = 4;
// The model's own prior reflects Wikipedia and Tatoeba, where Esperanto outweighs Indonesian.
const WIDELY_USED_WEIGHT = 3;
// In order of precedence for a phrase that several languages share.
const WIDELY_USED_CODES =
  'en zh-Hans zh-Hant es fr de pt it ru ja ar hi id tr vi ko pl nl uk ro fa ur sv cs'.split(' ');

// Labels of regional varieties, and of the macrolanguages that the app lists under one member.
const LABEL_ALIASES = { arz: 'ar', sh: 'hr', wuu: 'zh' };
// Full-width and mathematical letters.
const STYLED_LETTERS = /[\uff21-\uff5a]+|(?:\ud835[\udc00-\udfff])+/g;
const PUNCTUATION = /["“”„«»()[\]*_|•·]+/g;

function findDominantScript(text) {
  if (!hasNonLatinLetters(text)) return { script: 'Latn', sample: text };
  const runs = findScriptRuns(text);
  const countLetters = (script) =>
    sumBy(runs, (run) => (run.script === script ? run.end - run.start : 0));
  const minLetterCount = countLetters('Hani') * MIN_PHONETIC_SHARE;
  const hanScript =
    ['Jpan', 'Kore'].find((script) => countLetters(script) > minLetterCount) ?? 'Hani';
  const lengths = new Map([['Latn', 0]]);
  for (const { script: runScript, start, end } of runs) {
    const script = runScript === 'Hani' ? hanScript : runScript;
    const latinWeight = hasUppercase(text[start]) ? LATIN_NAME_WEIGHT : LATIN_WORD_WEIGHT;
    const length =
      measureTextLength(text.slice(start, end)) * (script === 'Latn' ? latinWeight : 1);
    lengths.set(script, (lengths.get(script) ?? 0) + length);
  }
  const [script] = [...lengths].reduce((best, entry) => (entry[1] > best[1] ? entry : best));
  const otherLetters = script === 'Latn' ? /[^\0-\u036f\u1e00-\u1eff’]+/g : /[a-z]+/gi;
  return { script, sample: text.replace(otherLetters, ' ') };
}

export function normalizeScores(scores) {
  let totalScore = 0;
  scores.forEach((score) => (totalScore += score));
  scores.forEach((score, code) => scores.set(code, score / totalScore));
  return scores;
}

export function addScore(scores, code, score) {
  scores.set(code, (scores.get(code) ?? 0) + score);
}

/**
 * Returns a function from a text to `{ scores, script, length, isCommonPhrase }`, where `scores`
 * maps language codes to probabilities.
 */
export function createLanguageScorer(classifier) {
  const codesByScript = new Map();
  for (const { code } of LANGUAGES) {
    codesByScript.set(getScript(code), [...(codesByScript.get(getScript(code)) ?? []), code]);
  }
  const languagesByLabel = new Map();
  for (const { name } of classifier.labels) {
    const code = resolveLanguageCode(LABEL_ALIASES[name] ?? name);
    const weight = WIDELY_USED_CODES.includes(code) ? WIDELY_USED_WEIGHT : 1;
    if (code) languagesByLabel.set(name, { code, weight, script: getScript(code) });
  }

  function scoreWithModel(sample, script, preferredCodes) {
    const preferredChinese = preferredCodes.find((code) => CHINESE_SCRIPT_CODES.includes(code));
    const chineseCode = script === 'Hani' && classifyChineseScript(sample, preferredChinese);
    const modelInput = convertToLowercase(sample).replace(PUNCTUATION, ' ').replace(/’/g, "'");
    const checkOrthography = createOrthographyCheck(sample, script);
    const getWeight = (code) =>
      checkOrthography(code) * (preferredCodes.includes(code) ? PREFERRED_WEIGHT : 1);
    const scores = new Map(chineseCode ? [[chineseCode, MIN_CHINESE_SCORE]] : []);
    for (const { label, probability } of classifier.predictLabels(modelInput)) {
      const language = languagesByLabel.get(label);
      // Japanese labels and names are often written in Han characters alone.
      if (language?.script !== script && !(chineseCode && label === 'ja')) continue;
      const code = language.code === 'zh-Hans' ? chineseCode : language.code;
      addScore(scores, code, probability * language.weight * getWeight(code));
    }
    normalizeScores(scores);
    if (script === 'Hani' || Math.max(...scores.values()) > DECISIVE_SCORE) return scores;
    for (const { code, share } of measureWordCoverage(modelInput, script)) {
      const score = Math.max(scores.get(code) ?? 0, EVERYDAY_WORD_FLOOR * getWeight(code));
      if (share > 0) addScore(scores, code, score * EVERYDAY_WORD_WEIGHT * share ** 2);
    }
    return normalizeScores(scores);
  }

  return function scoreLanguages(text, preferredCodes) {
    const prose = removeProtectedSpans(normalizeText(text))
      .replace(STYLED_LETTERS, (letters) => letters.normalize('NFKC'))
      .trim()
      .slice(0, MAX_SAMPLE_LENGTH);
    const { script, sample } = findDominantScript(prose);
    const length = measureTextLength(sample);
    const scriptCodes = codesByScript.get(script);
    if (scriptCodes.length === 1) return { scores: new Map([[scriptCodes[0], 1]]), script, length };
    if (!/\p{L}/u.test(sample)) return { scores: new Map(), script, length: 0 };

    const scores = scoreWithModel(sample, script, preferredCodes);
    const phraseCodes = findCommonPhraseLanguages(prose);
    if (phraseCodes.length === 0) return { scores, script, length };
    // The phrase means the same in each of them, so the first gets a decisive share.
    [...new Set([...preferredCodes, ...WIDELY_USED_CODES])]
      .filter((code) => phraseCodes.includes(code))
      .forEach((code, rank) =>
        addScore(scores, code, COMMON_PHRASE_WEIGHT / (rank === 0 ? 1 : 10)),
      );
    return { scores: normalizeScores(scores), script, length, isCommonPhrase: true };
  };
}
