// Catalogs and manifests come from a server. Every value that becomes part of a path or a URL is
// validated here.
import { sumBy } from 'es-toolkit/math';
import { z } from 'zod';
import { getLanguage, PIVOT_LANGUAGE } from '../../data/languages.js';
import { AppError } from '../../utils/AppError.js';

export const PACK_FORMAT_VERSION = 1;
export const MANIFEST_FILE_NAME = 'manifest.json';
const MAX_PACK_BYTES = 1_000_000_000;

const FILE_NAME = /^\w[\w.-]{0,127}$/;

export const isSafeFileName = (name) => FILE_NAME.test(name);
export const isPackLanguage = (code) => code !== PIVOT_LANGUAGE && Boolean(getLanguage(code));
export const sumSizes = (files) => sumBy(files, (file) => file.sizeBytes);

const versionSchema = z.string().regex(/^[a-z0-9][a-z0-9.-]{0,63}$/);
const entrySchema = z.object({
  languageCode: z.string().refine(isPackLanguage),
  version: versionSchema,
  url: z.string().refine((url) => url.split('/').every(isSafeFileName)),
  sizeBytes: z.int().positive(),
  installedSizeBytes: z.int().positive(),
  md5: z
    .string()
    .toLowerCase()
    .regex(/^[0-9a-f]{32}$/),
});
const catalogSchema = z.object({
  formatVersion: z.literal(PACK_FORMAT_VERSION),
  packs: z.array(z.unknown()),
});

const fileSchema = z.looseObject({ path: z.string().regex(FILE_NAME), sizeBytes: z.int() });
const directionSchema = z.looseObject({
  format: z.string(),
  files: z.record(z.string(), fileSchema),
});
const manifestSchema = z.looseObject({
  formatVersion: z.literal(PACK_FORMAT_VERSION),
  languageCode: z.string(),
  version: versionSchema,
  directions: z.object({ toEnglish: directionSchema, fromEnglish: directionSchema }),
});

function parseDocument(data, { schema, documentName, errorCode }) {
  if (data?.formatVersion > PACK_FORMAT_VERSION) {
    throw new AppError(
      'appUpdateNeeded',
      `The ${documentName} has formatVersion=${data.formatVersion}, expected ${PACK_FORMAT_VERSION}`,
    );
  }
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  throw new AppError(errorCode, `Invalid ${documentName}: ${z.prettifyError(result.error)}`);
}

/** Returns the valid entries, so that one bad entry or unknown language hides no other pack. */
export function parseCatalog(data) {
  const { packs } = parseDocument(data, {
    schema: catalogSchema,
    documentName: 'catalog',
    errorCode: 'invalidResponse',
  });
  const results = packs.map((entry) => entrySchema.safeParse(entry));
  if (results.length > 0 && results.every((result) => !result.success)) {
    const cause = z.prettifyError(results[0].error);
    throw new AppError('invalidResponse', `The catalog has no valid entry: ${cause}`);
  }
  return results.flatMap((result) => result.data ?? []);
}

/** Throws `damaged`, or `appUpdateNeeded` for a newer manifest or a format not in `modelFormats`. */
export function parseManifest(text, modelFormats) {
  let data;
  try {
    // trim() also removes a byte-order mark, which the phone's text reader keeps.
    data = JSON.parse(text.trim());
  } catch (error) {
    throw new AppError('damaged', `Invalid manifest: ${error.message}`);
  }
  const manifest = parseDocument(data, {
    schema: manifestSchema,
    documentName: 'manifest',
    errorCode: 'damaged',
  });
  for (const { format } of Object.values(manifest.directions)) {
    if (!modelFormats.includes(format)) {
      throw new AppError('appUpdateNeeded', `No model loader for format=${format}`);
    }
  }
  return manifest;
}

export function assertPackSize(sizeBytes) {
  if (sizeBytes > MAX_PACK_BYTES) {
    throw new AppError('tooLarge', `Pack of sizeBytes=${sizeBytes} exceeds ${MAX_PACK_BYTES}`, {
      limit: MAX_PACK_BYTES,
    });
  }
}
