/** Publishes what the receiving app would read as `share` in the simulator's session. */
export function createFakeShareSheet({ simulator, fileSystem }) {
  const showShare = (share) => simulator.session.setState({ share });
  return {
    shareText: async (contents) => showShare({ contents }),
    async shareFile({ path, mimeType }) {
      const bytes = await fileSystem.readBytes(path);
      const contents = new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes);
      showShare({ contents, mimeType, fileName: path.split('/').at(-1) });
    },
  };
}
