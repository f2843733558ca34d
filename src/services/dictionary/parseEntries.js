// The Free Dictionary API omits fields freely, so a missing or malformed one reads as empty.
import { groupBy } from 'es-toolkit/array';
import { z } from 'zod';

const MAX_SYNONYM_COUNT = 8;

const textSchema = z.string().trim().min(1).nullable().catch(null);
const createListSchema = (itemSchema) =>
  z
    .array(itemSchema.nullable().catch(null))
    .catch([])
    .transform((items) => items.filter(Boolean));
const textListSchema = createListSchema(textSchema);

const meaningSchema = z.object({
  partOfSpeech: textSchema,
  synonyms: textListSchema,
  definitions: createListSchema(
    z.object({
      definition: z.string().trim().min(1),
      example: textSchema,
      synonyms: textListSchema,
    }),
  ),
});

const entriesSchema = createListSchema(
  z.object({
    word: textSchema,
    phonetic: textSchema,
    phonetics: createListSchema(z.object({ text: textSchema, audio: textSchema })),
    meanings: createListSchema(meaningSchema),
    license: z.object({ name: textSchema }).nullable().catch(null),
    sourceUrls: textListSchema,
  }),
);

/** Returns the absolute URL if it uses HTTPS, or loopback HTTP on the dictionary server itself. */
function resolveAudioUrl(audio, dictionaryUrl) {
  if (!audio) return null;
  try {
    // Some entries have protocol-relative URLs.
    const url = new URL(audio.replace(/^\/\//, 'https://'), `${dictionaryUrl}/`);
    const isAllowed =
      url.protocol === 'https:' || url.href.startsWith(`${new URL(dictionaryUrl).origin}/`);
    return isAllowed ? url.href : null;
  } catch {
    return null;
  }
}

function groupMeanings(meanings) {
  const definedMeanings = meanings.filter(({ definitions }) => definitions.length > 0);
  return Object.values(groupBy(definedMeanings, (meaning) => meaning.partOfSpeech)).map((group) => {
    const definitions = group.flatMap((meaning) => meaning.definitions);
    const synonyms = new Set([...group, ...definitions].flatMap((item) => item.synonyms));
    return {
      partOfSpeech: group[0].partOfSpeech,
      definitions: definitions.map(({ definition, example }) => ({ definition, example })),
      synonyms: [...synonyms].slice(0, MAX_SYNONYM_COUNT),
    };
  });
}

/** Merges a response's entries, one per etymology, into one. Returns null if they hold nothing. */
export function parseEntries(data, { word, dictionaryUrl }) {
  const entries = entriesSchema.parse(data);
  const findValue = (getValue) => entries.flatMap(getValue).find(Boolean) ?? null;
  const pronunciations = entries
    .flatMap(({ phonetic, phonetics }) => [{ text: phonetic }, ...phonetics])
    .map(({ text, audio }) => ({ text, audioUrl: resolveAudioUrl(audio, dictionaryUrl) }));
  // A recording with its own transcription keeps the two in the same accent.
  const recording =
    pronunciations.find(({ text, audioUrl }) => text && audioUrl) ??
    pronunciations.find(({ audioUrl }) => audioUrl);
  const entry = {
    word: findValue((item) => item.word) ?? word,
    phonetic: recording?.text ?? pronunciations.find(({ text }) => text)?.text ?? null,
    audioUrl: recording?.audioUrl ?? null,
    meanings: groupMeanings(entries.flatMap(({ meanings }) => meanings)),
    sourceUrl: findValue(({ sourceUrls }) => sourceUrls),
    licenseName: findValue(({ license }) => license?.name),
  };
  return entry.meanings.length > 0 || entry.phonetic || entry.audioUrl ? entry : null;
}
