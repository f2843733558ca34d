// Browsers have no accessibility actions, so these run on React Native's own components.
import 'react-native-gesture-handler/jestSetup.js';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';
import { MicrophoneButton } from '../../src/components/conversation/MicrophoneButton.js';
import { HistoryItem } from '../../src/components/history/HistoryItem.js';
import { ServicesContext } from '../../src/hooks/useServices.js';
import { createTranslation } from '../support/createTranslation.js';
import { startTestApplication } from '../support/startTestApplication.js';

async function renderInApplication(element) {
  const { services, store } = await startTestApplication({
    controls: { installedPacks: ['es'], permissions: { microphone: 'granted' } },
  });
  await services.conversation.enterScreen();
  render(
    <Provider store={store}>
      <ServicesContext value={services}>
        <I18nextProvider i18n={services.i18n}>{element}</I18nextProvider>
      </ServicesContext>
    </Provider>,
  );
  // Lets the icon font load.
  await act(async () => {});
  return store;
}

async function performAction(name, actionName) {
  const button = screen.getByRole('button', { name });
  expect(button.props.accessibilityActions).toMatchObject([{ name: actionName }]);
  await act(async () => fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName } }));
}

test('a history row has a delete action in place of the swipe', async () => {
  const translation = createTranslation();
  const onDelete = jest.fn();
  await renderInApplication(<HistoryItem translation={translation} onDelete={onDelete} />);
  await performAction(/Where is the station/, 'delete');
  expect(onDelete).toHaveBeenCalledWith(translation);
});

test('activating a microphone twice records a turn in place of the hold', async () => {
  const store = await renderInApplication(<MicrophoneButton speaker="A" languageCode="en" />);
  await performAction('Speak English', 'activate');
  expect(store.getState().conversation.recording).toMatchObject({ speaker: 'A', isHeld: false });
  await performAction('Speak English', 'activate');
  expect(store.getState().conversation).toMatchObject({
    recording: null,
    turns: [{ speaker: 'A' }],
  });
});
