import { startKeyboard } from '../../support/startKeyboard.js';
import { startTestApplication } from '../../support/startTestApplication.js';

test('the keyboard keeps its model when the app leaves the foreground and the bubble idles', async () => {
  const { services, simulator, system } = await startKeyboard();
  const releaseModels = jest.spyOn(services.translator, 'releaseModels');
  simulator.openApp('messenger');
  services.bubbleModule.emitEvent('onIdle');
  system.hideKeyboard();
  expect(releaseModels).not.toHaveBeenCalled();
  system.reportIdle();
  expect(releaseModels).toHaveBeenCalledTimes(1);
});

test.each([false, true])(
  'without its permissions and with bubbleEnabled=%s, leaving the app releases the models',
  async (bubbleEnabled) => {
    const { services, simulator } = await startTestApplication({ settings: { bubbleEnabled } });
    const releaseModels = jest.spyOn(services.translator, 'releaseModels');
    simulator.openApp('messenger');
    expect(releaseModels).toHaveBeenCalledTimes(1);
  },
);
