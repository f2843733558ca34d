import { loadCompiledModel } from '../../../../scripts/packs/compileModel.js';
import { createCipherCheckpoint } from '../../../support/models/checkpoints.js';
import { compileCheckpoint } from '../../../support/models/modelFiles.js';

let compiledModel;

beforeAll(async () => {
  compiledModel = await compileCheckpoint(createCipherCheckpoint());
});

test.each(['model', 'tokenizer'])('rejects a damaged %s file with deviceFailed', async (role) => {
  const contents = {
    ...compiledModel.contents,
    [role]: compiledModel.contents[role].subarray(0, 99),
  };
  await expect(loadCompiledModel({ ...compiledModel, contents })).rejects.toMatchObject({
    code: 'deviceFailed',
  });
});

test('refuses an invalid maxSteps, and a run after release', async () => {
  const model = await loadCompiledModel(compiledModel);
  const rows = [model.encode('text')];
  await expect(model.generate(rows, { maxSteps: 0 })).rejects.toThrow('received 0');
  await model.release();
  await expect(model.generate(rows, { maxSteps: 8 })).rejects.toMatchObject({
    code: 'deviceFailed',
  });
});
