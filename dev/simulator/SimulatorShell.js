import { useState } from 'react';
import { ServicesContext } from '../../src/hooks/useServices.js';
import { AppSwitcher } from './AppSwitcher.js';
import { ControlPanel } from './ControlPanel.js';
import { ToggleControl } from './controls.js';
import { PhoneScreen } from './PhoneScreen.js';
import { SimulatorContext, useControl } from './useSimulator.js';
import './layout.css';
import './widgets.css';

/** The side panel of a wide window, which a narrow window opens from a bar. */
function SimulatorPanel() {
  const [openView, setOpenView] = useState(null);
  const [isAirplaneMode, setIsAirplaneMode] = useControl('isAirplaneMode');
  const renderViewButton = (view, label) => (
    <button
      type="button"
      aria-expanded={openView === view}
      onClick={() => setOpenView(openView === view ? null : view)}
    >
      {label}
    </button>
  );
  return (
    <aside aria-label="Simulator">
      <div className="sim-bar">
        <strong>Simulator</strong>
        {renderViewButton('apps', 'Apps')}
        <ToggleControl label="Airplane mode" value={isAirplaneMode} onChange={setIsAirplaneMode} />
        {renderViewButton('controls', 'Controls')}
      </div>
      <div className="sim-panel" data-view={openView}>
        <header className="sim-wide-only">
          <h1>Simulator</h1>
          <p className="sim-hint">Stands in for the parts of Android that a browser lacks.</p>
        </header>
        <AppSwitcher onSwitch={() => setOpenView(null)} />
        <ControlPanel />
      </div>
    </aside>
  );
}

export function SimulatorShell({ simulator, services, children }) {
  return (
    <SimulatorContext value={simulator}>
      <ServicesContext value={services}>
        <div className="sim-frame" />
        <PhoneScreen>{children}</PhoneScreen>
        <SimulatorPanel />
      </ServicesContext>
    </SimulatorContext>
  );
}
