export const DEFAULT_FREE_SPACE_BYTES = 11_200_000_000;

/** Leaves `freeSpaceBytes` free now. Later writes and deletions change the figure. */
export async function setFreeSpace({ simulator, fileSystem }, freeSpaceBytes) {
  const capacityBytes = freeSpaceBytes + (await fileSystem.getUsedBytes());
  simulator.controls.setState({ freeSpaceBytes, capacityBytes });
}

/** Gives `fileSystem` the capacity of the simulated disk. A write past it fails as on Android. */
export function limitFreeSpace({ simulator, fileSystem }) {
  async function getFreeBytes() {
    const { capacityBytes = DEFAULT_FREE_SPACE_BYTES } = simulator.controls.getState();
    if (capacityBytes === Infinity) return capacityBytes;
    return Math.max(0, capacityBytes - (await fileSystem.getUsedBytes()));
  }

  async function appendBytes(path, bytes) {
    if (bytes.length > (await getFreeBytes())) {
      throw new Error('write failed: ENOSPC (No space left on device)');
    }
    await fileSystem.appendBytes(path, bytes);
  }

  async function writeText(path, text) {
    await fileSystem.deletePath(path);
    await appendBytes(path, new TextEncoder().encode(text));
  }

  return { ...fileSystem, getFreeBytes, appendBytes, writeText };
}
