import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

/** SPDX identifiers of the licences that allow commercial use and redistribution with credit. */
export const ALLOWED_LICENSES = ['Apache-2.0', 'CC-BY-4.0', 'CC0-1.0', 'MIT'];

/** Resolves the licence on the model's card, or `listedLicense` if the directory states none. */
export async function resolveLicense(modelDirectory, listedLicense) {
  const cardPath = path.join(modelDirectory, 'README.md');
  const card = existsSync(cardPath) ? await readFile(cardPath, 'utf8') : '';
  const stated = card.match(/^license:[\s"'[-]*([\w.-]+)/m)?.[1] ?? listedLicense;
  const license = ALLOWED_LICENSES.find((name) => name.toLowerCase() === stated.toLowerCase());
  if (!license) throw new Error(`license=${stated} is not one of ${ALLOWED_LICENSES.join(', ')}`);
  return license;
}
