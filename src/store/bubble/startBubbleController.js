// Connects the native bubble to the store, with no mounted component.
// Invariant: a capture starts only from a tap while the bubble is on.
import { createBubbleViewModel } from '../../services/bubble/createBubbleViewModel.js';
import { selectIsForeground, updateDevice } from '../device/deviceSlice.js';
import { observeStore } from '../observeStore.js';
import { selectReadyLanguageCodes } from '../packs/selectors.js';
import { refreshPermissions } from '../permissions/thunks.js';
import { selectLanguagePair, selectServers, selectThemeName } from '../settings/selectors.js';
import { updateSettings } from '../settings/settingsSlice.js';
import { selectBubbleStatus, selectIsBubbleVisible, updateBubble } from './bubbleSlice.js';
import { createInteraction, INITIAL_CONTROLS } from './createInteraction.js';

const selectIsOn = (state) => selectBubbleStatus(state) === 'on';
const selectPair = (state) => selectLanguagePair(state, 'bubble');

function selectViewInput(state) {
  return {
    themeName: selectThemeName(state),
    opacity: state.settings.bubbleOpacity,
    pair: selectPair(state),
    recentCodes: state.settings.recentLanguages,
    readyCodes: selectReadyLanguageCodes(state),
    isDeviceOnly: state.settings.enginePref === 'deviceOnly',
  };
}

export function startBubbleController({ services, store }) {
  const { bubbleModule, i18n, translator } = services;
  const isVisible = () => selectIsBubbleVisible(store.getState());
  // What a tap or a long press opened, or null while the bubble is idle.
  let interaction = null;

  function renderBubble() {
    const viewModel = isVisible()
      ? createBubbleViewModel({
          i18n,
          ...selectViewInput(store.getState()),
          ...(interaction?.getState() ?? { session: null, controls: INITIAL_CONTROLS }),
        })
      : null;
    // Adding a window fails if the overlay permission was revoked in the meantime.
    bubbleModule
      .render(viewModel, store.getState().settings.bubbleEnabled)
      .catch(() => store.dispatch(refreshPermissions()));
  }

  function closeInteraction() {
    const closedInteraction = interaction;
    interaction = null;
    closedInteraction?.dispose();
    renderBubble();
  }

  function openInteraction() {
    // React Native reports a change of night mode only to an Activity.
    store.dispatch(updateDevice({ colorScheme: services.appearance.getColorScheme() }));
    interaction ??= createInteraction({
      services,
      store,
      onChange: renderBubble,
      onClose: closeInteraction,
    });
    return interaction;
  }

  function preloadModels() {
    if (selectIsOn(store.getState())) translator.preloadModels(selectPair(store.getState()));
  }

  function resetInteraction() {
    store.dispatch(updateBubble({ hasNextScreenConsent: false }));
    closeInteraction();
  }

  const listeners = {
    onTap() {
      if (interaction) closeInteraction();
      else if (isVisible()) openInteraction().translateScreen();
    },
    onLongPress() {
      if (isVisible()) openInteraction().handleAction({ type: 'openPicker', side: 'targetLang' });
    },
    onAction: ({ action }) => interaction?.handleAction(JSON.parse(action)),
    onScreenChange: () => interaction && closeInteraction(),
    onDismiss: () => store.dispatch(updateSettings({ bubbleEnabled: false })),
    // A restarted service has no view model.
    onStatusChange: closeInteraction,
  };
  for (const [eventName, listener] of Object.entries(listeners)) {
    bubbleModule.addListener(eventName, listener);
  }

  observeStore(store, selectIsOn, () => {
    resetInteraction();
    preloadModels();
  });
  observeStore(store, selectIsBubbleVisible, closeInteraction);
  observeStore(store, (state) => selectServers(state).translateUrl, resetInteraction);
  observeStore(
    store,
    (state) => state.settings.consents.bubble,
    (isGranted) => !isGranted && resetInteraction(),
  );
  observeStore(store, selectPair, preloadModels);
  observeStore(store, selectReadyLanguageCodes, () => {
    // A cold start in the background also changes this list, and must not load a model.
    if (selectIsForeground(store.getState())) preloadModels();
  });
  observeStore(store, (state) => JSON.stringify(selectViewInput(state)), renderBubble);
  // Each render restarts the native idle timer, and the locale is read again in the foreground.
  observeStore(store, selectIsForeground, renderBubble);
  renderBubble();
}
