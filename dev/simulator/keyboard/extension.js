import { ControlSection, SelectControl, ToggleControl } from '../controls.js';
import { useControl } from '../useSimulator.js';
import { KeyboardLayer } from './KeyboardLayer.js';

const INPUT_METHOD_OPTIONS = [
  { value: true, label: 'Tapglot, once enabled' },
  { value: false, label: "This computer's" },
];

function KeyboardControls() {
  const [isSelected, setIsSelected] = useControl('isKeyboardSelected', true);
  const [isIncognito, setIsIncognito] = useControl('isIncognito', false);
  return (
    <ControlSection title="Keyboard">
      <SelectControl
        label="Input method"
        value={isSelected}
        options={INPUT_METHOD_OPTIONS}
        onChange={setIsSelected}
      />
      <ToggleControl label="Incognito fields" value={isIncognito} onChange={setIsIncognito} />
    </ControlSection>
  );
}

export const keyboardExtension = { Controls: KeyboardControls, Layer: KeyboardLayer };
