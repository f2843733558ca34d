import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { useOneTimeConsent } from '../../src/hooks/camera/useOneTimeConsent.js';
import { createAppStore } from '../../src/store/createAppStore.js';
import { settingsFeature } from '../../src/store/settings/feature.js';
import { changeServers } from '../../src/store/settings/thunks.js';

test('a new translation server needs a new consent', () => {
  const defaultServers = { translateUrl: 'https://first.invalid' };
  const store = createAppStore({ services: { defaultServers }, features: [settingsFeature] });
  const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;
  const { result } = renderHook(() => useOneTimeConsent(true), { wrapper });
  expect(result.current[0]).toBe(true);
  act(() => store.dispatch(changeServers({ translateUrl: 'https://second.invalid' })));
  const [hasConsent, grantConsent] = result.current;
  expect(hasConsent).toBe(false);
  act(grantConsent);
  expect(result.current[0]).toBe(true);
});
