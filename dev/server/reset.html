<!doctype html>
<meta charset="utf-8" />
<title>Resetting Tapglot</title>
<link rel="icon" href="data:," />
<p>Resetting to a fresh install…</p>
<script type="module">
  // This runs on its own page because the app holds its database files open.
  const RETRY_DELAY_MS = 200;

  async function deleteStorage() {
    const directory = await navigator.storage.getDirectory();
    for (const name of await Array.fromAsync(directory.keys())) {
      await directory.removeEntry(name, { recursive: true });
    }
    for (const { name } of await indexedDB.databases()) indexedDB.deleteDatabase(name);
    localStorage.clear();
  }

  function resetDevice() {
    deleteStorage().then(
      () => location.replace('/'),
      () => {
        document.querySelector('p').textContent = 'Waiting for other Tapglot tabs to close…';
        setTimeout(resetDevice, RETRY_DELAY_MS);
      },
    );
  }

  resetDevice();
</script>
