/** Defines the behaviour that the pack manager and the CSV export expect of a file-system adapter. */
export function describeFileSystemContract(name, createFileSystem) {
  describe(`file-system contract: ${name}`, () => {
    let fileSystem;
    let directory;
    beforeEach(async () => {
      fileSystem = createFileSystem();
      directory = `${fileSystem.documentDirectory}/contract`;
      await fileSystem.deletePath(directory);
      await fileSystem.createDirectory(`${directory}/.parent/child`);
      await fileSystem.writeText(`${directory}/.parent/child/file.txt`, 'abc');
    });

    test('writes UTF-8 and replaces an existing file', async () => {
      const path = `${directory}/.parent/child/file.txt`;
      await fileSystem.writeText(path, 'é');
      expect(await fileSystem.readText(path)).toBe('é');
      expect([...(await fileSystem.readBytes(path))]).toEqual([0xc3, 0xa9]);
    });

    test('lists direct children with their sizes', async () => {
      expect(await fileSystem.listDirectory(directory)).toEqual([
        { name: '.parent', isDirectory: true, sizeBytes: 0 },
      ]);
      expect(await fileSystem.listDirectory(`${directory}/.parent/child`)).toEqual([
        { name: 'file.txt', isDirectory: false, sizeBytes: 3 },
      ]);
      expect(await fileSystem.listDirectory(`${directory}/missing`)).toEqual([]);
    });

    test('keeps the contents when a directory is created again', async () => {
      await fileSystem.createDirectory(`${directory}/.parent/child`);
      expect(await fileSystem.readText(`${directory}/.parent/child/file.txt`)).toBe('abc');
    });

    test('moves a directory to a new parent and name', async () => {
      await fileSystem.moveDirectory(`${directory}/.parent/child`, `${directory}/v1`);
      expect(await fileSystem.readText(`${directory}/v1/file.txt`)).toBe('abc');
      expect(await fileSystem.listDirectory(`${directory}/.parent`)).toEqual([]);
    });

    test('deletes trees, files and missing paths, but no sibling with the same prefix', async () => {
      await fileSystem.writeText(`${directory}/.parent.txt`, 'abc');
      await fileSystem.deletePath(`${directory}/.parent`);
      await fileSystem.deletePath(`${directory}/.parent`);
      expect(await fileSystem.listDirectory(directory)).toMatchObject([{ name: '.parent.txt' }]);
      await fileSystem.deletePath(`${directory}/.parent.txt`);
      expect(await fileSystem.listDirectory(directory)).toEqual([]);
    });

    test('computes the lower-case MD5', async () => {
      const md5 = await fileSystem.computeMd5(`${directory}/.parent/child/file.txt`);
      expect(md5).toBe('900150983cd24fb0d6963f7d28e17f72');
    });

    test.each(['readText', 'readBytes', 'computeMd5'])('%s rejects a missing file', (methodName) =>
      expect(fileSystem[methodName](`${directory}/missing`)).rejects.toThrow(),
    );

    test('reports the free space', async () => {
      expect(await fileSystem.getFreeBytes()).toBeGreaterThan(0);
    });
  });
}
