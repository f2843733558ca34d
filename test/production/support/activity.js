// Steps that a user takes in the app's own window.
import { setTimeout as delay } from 'node:timers/promises';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native/pure';
import { listViewFaults } from './listViewFaults.js';

const HOLD_DURATION_MS = 350;
const FRAME = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 24, right: 0, bottom: 24, left: 0 };

configure({ asyncUtilTimeout: 60_000 });

const knownViews = new WeakSet();
const visitedRouteNames = new Set();

/** Sends each new view the events that the platform's layout pass would, and notes its route. */
function registerNewViews() {
  for (const view of screen.UNSAFE_root.findAll((candidate) => !knownViews.has(candidate))) {
    knownViews.add(view);
    const { type, props } = view;
    if (props.route && props.navigation) visitedRouteNames.add(props.route.name);
    if (typeof type !== 'string') continue;
    props.onInsetsChange?.({ nativeEvent: { frame: FRAME, insets: INSETS } });
    props.onLayout?.({ nativeEvent: { layout: FRAME }, persist() {} });
  }
}

/** Resolves the views that `queryViews` lists once there is one, and checks all mounted views. */
async function findViews(name, queryViews) {
  const views = await waitFor(() => {
    registerNewViews();
    const matches = queryViews();
    if (matches.length === 0) throw new Error(`No view has name=${name}`);
    return matches;
  }).catch(({ message }) => {
    // The later steps of the session cannot succeed, so they need not wait.
    configure({ asyncUtilTimeout: 1000 });
    const texts = screen.queryAllByText(/\w/).map(({ children }) => children.join(''));
    throw new Error(`${message}. Visible texts: ${texts.join(' | ')}`);
  });
  expect([screen.toJSON()].flat().flatMap((node) => listViewFaults(node))).toEqual([]);
  return views;
}

export const findText = (text) => findViews(text, () => screen.queryAllByText(text));
export const findFields = (label) => findViews(label, () => screen.queryAllByLabelText(label));

/** Of several matches, the last one is in the topmost sheet. */
export async function findControl(name, role = 'button') {
  const views = await findViews(name, () => screen.queryAllByRole(role, { name, disabled: false }));
  return views.at(-1);
}

export async function pressControl(name, role) {
  fireEvent.press(await findControl(name, role));
}

export async function typeText(label, text) {
  const [field] = await findFields(label);
  fireEvent.changeText(field, text);
  return field;
}

export const openTab = (name) => pressControl(name, 'tab');

export async function chooseLanguage(side, languageName) {
  await pressControl(new RegExp(`^${side}:`));
  fireEvent(await typeText('Search languages', languageName), 'submitEditing');
}

export function openActivity(phone) {
  // Native events arrive at any time, as on a phone, so React schedules its own updates.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const RootComponent = phone.getRootComponent();
  phone.setAppState('active');
  render(<RootComponent />);
}

/** Opens and closes each screen below Settings, and calls `inspectScreen` while it is open. */
export async function visitSettingsScreens(inspectScreen) {
  const titles = ['Offline packs', 'Privacy', 'Permissions', 'Servers', 'Crash log', 'Licences'];
  for (const title of titles) {
    await pressControl(title);
    await findControl(title, 'heading');
    inspectScreen?.();
    await pressControl('Back');
  }
}

export async function startCamera() {
  const isPreview = ({ type, props }) => typeof type === 'string' && props.onCameraReady;
  const [preview] = await findViews('ExpoCamera', () => screen.UNSAFE_root.findAll(isPreview));
  fireEvent(preview, 'cameraReady');
}

export async function speakEnglish() {
  fireEvent(await findControl('Speak English'), 'pressIn', {});
  await findText(/^Listening/);
  await delay(HOLD_DURATION_MS);
  fireEvent(await findControl('Speak English'), 'pressOut', {});
}

export function listUnvisitedRoutes() {
  const { STACK_ROUTES, TAB_ROUTES } = require('../../../src/navigation/routes.js');
  const routeNames = [...TAB_ROUTES, ...STACK_ROUTES].map(({ name }) => name);
  return routeNames.filter((name) => !visitedRouteNames.has(name));
}
