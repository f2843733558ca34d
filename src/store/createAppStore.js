import { configureStore } from '@reduxjs/toolkit';

export function createAppStore({ services, features }) {
  return configureStore({
    reducer: Object.assign(
      { defaultServers: () => services.defaultServers },
      ...features.map((feature) => feature.reducers),
    ),
    // The development checks and DevTools print actions, which can contain user text.
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
