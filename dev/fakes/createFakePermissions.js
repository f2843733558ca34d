const PROMPT_TITLES = {
  camera: 'Allow Tapglot to take pictures and record video?',
  microphone: 'Allow Tapglot to record audio?',
};

function createFakePermission(simulator, name) {
  async function showPrompt() {
    const status = await simulator.showDialog({
      title: PROMPT_TITLES[name],
      choices: [
        { label: 'While using the app', value: 'granted' },
        { label: "Don't allow", value: 'denied' },
      ],
    });
    simulator.setPermission(name, status);
    return status;
  }
  return {
    getStatus: async () => simulator.controls.getState().permissions[name],
    showPrompt: name in PROMPT_TITLES ? showPrompt : undefined,
    openSettings: async () => simulator.openSystemSettings(name),
  };
}

export function createFakePermissions(simulator) {
  const names = Object.keys(simulator.controls.getState().permissions);
  return Object.fromEntries(names.map((name) => [name, createFakePermission(simulator, name)]));
}
