import { createLanguageDetector } from '../../src/services/translation/detection/createLanguageDetector.js';
import { parseLanguageOption, readInputLines, runCommand } from './commandLine.js';
import { readDetectionModel } from './readDetectionModel.cjs';

const USAGE = `Usage: npm run -s detect-language [-- --prefer CODE ...]

Prints code<TAB>confidence for each line of UTF-8 standard input. A line without words is "und".

  --prefer CODE  treat CODE as an installed or recent language; can be repeated`;

async function detectInputLanguages({ prefer }) {
  const preferredCodes = prefer.map((code) => parseLanguageOption('prefer', code));
  const detector = createLanguageDetector({ readModel: readDetectionModel });
  for await (const lines of readInputLines()) {
    for (const line of lines) {
      const { languageCode, confidence } = await detector.detectLanguage(line, { preferredCodes });
      // Rounding down keeps a value below the confidence threshold from printing as the threshold.
      console.log(`${languageCode ?? 'und'}\t${(Math.floor(confidence * 1000) / 1000).toFixed(3)}`);
    }
  }
}

await runCommand({
  usage: USAGE,
  options: { prefer: { type: 'string', multiple: true, default: [] } },
  run: detectInputLanguages,
});
