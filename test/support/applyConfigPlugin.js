import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { compileModsAsync, XML } from 'expo/config-plugins';

const MANIFEST_PATH = 'main/AndroidManifest.xml';
const EMPTY_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <application android:name=".MainApplication" />
</manifest>`;

/**
 * Applies `plugin` to an empty Android project twice, as a repeated prebuild does.
 *
 * @returns The xml2js `manifest` and `application` elements, and the text of `files` by their path
 *   below android/app/src.
 */
export async function applyConfigPlugin(plugin) {
  const projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'tapglot-plugin-'));
  const resolvePath = (relativePath) => path.join(projectRoot, 'android/app/src', relativePath);
  try {
    fs.mkdirSync(resolvePath('main'), { recursive: true });
    fs.writeFileSync(resolvePath(MANIFEST_PATH), EMPTY_MANIFEST);
    for (let runIndex = 0; runIndex < 2; runIndex += 1) {
      const config = plugin({ name: 'Tapglot', slug: 'tapglot' });
      await compileModsAsync(config, { projectRoot, platforms: ['android'] });
    }
    const files = Object.fromEntries(
      fs
        .readdirSync(resolvePath(''), { recursive: true })
        .filter((filePath) => path.extname(filePath))
        .map((filePath) => [filePath, fs.readFileSync(resolvePath(filePath), 'utf8')]),
    );
    const { manifest } = await XML.parseXMLAsync(files[MANIFEST_PATH]);
    return { manifest, application: manifest.application[0], files };
  } finally {
    fs.rmSync(projectRoot, { recursive: true });
  }
}
