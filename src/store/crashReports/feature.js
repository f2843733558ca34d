import { createCrashLog } from '../../services/crashReports/createCrashLog.js';

export const crashReportsFeature = {
  createServices: ({ services, store }) => ({
    crashLog: createCrashLog({
      keyValueStorage: services.keyValueStorage,
      appVersion: services.device.appVersion,
      isEnabled: () => store.getState().settings.crashReports,
    }),
  }),
  start({ services }) {
    services.uncaughtErrors.subscribe(services.crashLog.recordError);
  },
};
