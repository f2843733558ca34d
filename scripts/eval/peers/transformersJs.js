// Runs Transformers.js for startPeers.js.
import { createRequire } from 'node:module';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { WORD_BOUNDARY } from '../../../src/services/translation/model/createNormalizer.js';
import { readSentencePieceModel } from '../../packs/checkpoint/sentencePiece.js';
import { readJsonFile } from '../../packs/files.js';

const UNUSED_PIECE_SCORE = -100;

const [packagePath, modelDirectory, convertedDirectory, threadCount] = process.argv.slice(2);
const { AutoModelForSeq2SeqLM, PreTrainedTokenizer, env } = createRequire(import.meta.url)(
  packagePath,
);
env.allowRemoteModels = false;

/** Marian repositories have no tokenizer.json, which Transformers.js requires. */
async function createPeerTokenizer() {
  const tokenIds = await readJsonFile(path.join(modelDirectory, 'vocab.json'));
  const { pieces } = await readSentencePieceModel(path.join(modelDirectory, 'source.spm'));
  const scores = new Map(pieces.map(({ text, score }) => [text, score]));
  const vocab = [];
  for (const [text, id] of Object.entries(tokenIds)) {
    vocab[id] = [text, scores.get(text) ?? UNUSED_PIECE_SCORE];
  }
  const specialTokens = { eos_token: '</s>', unk_token: '<unk>', pad_token: '<pad>' };
  const metaspace = {
    type: 'Metaspace',
    replacement: WORD_BOUNDARY,
    add_prefix_space: true,
    prepend_scheme: 'always',
  };
  const definition = {
    added_tokens: Object.values(specialTokens).map((content) => ({
      id: tokenIds[content],
      content,
      special: true,
    })),
    normalizer: null,
    pre_tokenizer: { type: 'Sequence', pretokenizers: [{ type: 'WhitespaceSplit' }, metaspace] },
    model: { type: 'Unigram', unk_id: tokenIds['<unk>'], vocab },
    post_processor: {
      type: 'TemplateProcessing',
      single: [{ Sequence: { id: 'A', type_id: 0 } }, { SpecialToken: { id: '</s>', type_id: 0 } }],
    },
    decoder: metaspace,
  };
  return new PreTrainedTokenizer(definition, specialTokens);
}

const tokenizer = await createPeerTokenizer();
const model = await AutoModelForSeq2SeqLM.from_pretrained(convertedDirectory, {
  dtype: 'q8',
  session_options: { intraOpNumThreads: Number(threadCount), logSeverityLevel: 3 },
});
const controlTokenIds = [model.config.pad_token_id, model.config.eos_token_id];

for await (const line of createInterface({ input: process.stdin })) {
  const { sentences, batchSize } = JSON.parse(line);
  const startMs = performance.now();
  let outputTokenCount = 0;
  sentences.sort((first, second) => second.length - first.length);
  while (sentences.length > 0) {
    const inputs = tokenizer(sentences.splice(0, batchSize), { padding: true });
    const outputs = await model.generate({ ...inputs, num_beams: 1, max_new_tokens: 256 });
    tokenizer.batch_decode(outputs, { skip_special_tokens: true });
    for (const row of outputs.tolist()) {
      const endIndex = row.slice(1).findIndex((id) => controlTokenIds.includes(Number(id)));
      outputTokenCount += endIndex === -1 ? row.length - 1 : endIndex;
    }
  }
  const durationMs = performance.now() - startMs;
  console.log(JSON.stringify({ durationMs, outputTokenCount, version: env.version }));
}
