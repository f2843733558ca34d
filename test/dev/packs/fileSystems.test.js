import fs from 'node:fs';
import { limitFreeSpace } from '../../../dev/fakes/packs/limitFreeSpace.js';
import { createSimulator } from '../../../dev/simulator/createSimulator.js';
import { createMemoryFileSystem } from '../../support/packs/createMemoryFileSystem.js';
import {
  createNodeFileSystem,
  createTemporaryDirectory,
} from '../../support/packs/createNodeFileSystem.js';
import { describeFileSystemContract } from '../../support/packs/describeFileSystemContract.js';

const directory = createTemporaryDirectory();
afterAll(() => fs.rmSync(directory, { recursive: true }));

const createAdapter = (fileSystem) => limitFreeSpace({ simulator: createSimulator(), fileSystem });

describeFileSystemContract('simulator', () => createAdapter(createMemoryFileSystem()));
describeFileSystemContract('Node', () => createAdapter(createNodeFileSystem(directory)));
