import { SYSTEM_SETTINGS_APP_ID } from './createSimulator.js';
import { EXTENSIONS, SAMPLE_APPS } from './extensions.js';
import { SystemDialog } from './SystemDialog.js';
import { SystemSettingsApp } from './SystemSettingsApp.js';
import { useSessionValue } from './useSimulator.js';

const OTHER_APPS = [...SAMPLE_APPS, { id: SYSTEM_SETTINGS_APP_ID, Component: SystemSettingsApp }];

/** Stacks Tapglot, the other app in front of it, and the overlay layers on the same rectangle. */
export function PhoneScreen({ children }) {
  const [foregroundAppId] = useSessionValue('foregroundAppId');
  const otherApp = OTHER_APPS.find(({ id }) => id === foregroundAppId);
  return (
    <>
      <div id="tapglot-app" className="sim-screen" data-background={Boolean(otherApp)}>
        {children}
      </div>
      {otherApp && (
        <main id="foreground-app" key={otherApp.id} className="sim-screen">
          <otherApp.Component />
        </main>
      )}
      <div id="overlay-layers" className="sim-screen">
        {EXTENSIONS.map(({ Layer }, extensionIndex) => Layer && <Layer key={extensionIndex} />)}
        <SystemDialog />
      </div>
    </>
  );
}
