import { useEffect, useMemo } from 'react';
import { useServices } from '../../../src/hooks/useServices.js';
import { createKeyboardDefinition } from '../../../src/services/keyboard/createKeyboardDefinition.js';
import { ViewTree } from '../nativeViews/ViewTree.js';
import { useControl, useSessionValue, useSimulator } from '../useSimulator.js';
import { connectDomFields } from './connectDomFields.js';
import { KeyGrid } from './KeyGrid.js';
import './keyboard.css';

/** A ref callback that shrinks the sample app by the keyboard's height, as adjustResize does. */
function resizeHostApp(element) {
  const { style } = document.documentElement;
  const observer = new ResizeObserver(() => {
    style.setProperty('--keyboard-height', `${element.offsetHeight}px`);
    document
      .querySelector('#foreground-app [role="log"] > :last-child')
      ?.scrollIntoView({ block: 'nearest' });
    document.activeElement.scrollIntoView({ block: 'nearest' });
  });
  observer.observe(element);
  return () => {
    observer.disconnect();
    style.removeProperty('--keyboard-height');
  };
}

/** The counterpart of KeyboardView.kt. */
function Keyboard({ field, viewModel, definition: storedDefinition }) {
  const { i18n, keyboardModule } = useServices();
  const definition = useMemo(
    () =>
      storedDefinition ??
      createKeyboardDefinition({ languageCode: i18n.language, theme: 'system', t: i18n.t }),
    [storedDefinition, i18n],
  );
  const theme = field.colorScheme === 'dark' ? definition.nightTheme : definition.dayTheme;
  const notice = field.isTranslatable ? theme.startingNotice : theme.directNotice;
  const hasKeys = viewModel?.hasKeys ?? true;
  return (
    <section
      ref={resizeHostApp}
      className="keyboard"
      aria-label={i18n.t('keyboard:service.label')}
      data-keys={hasKeys}
      data-landscape={field.isLandscape}
      style={{ backgroundColor: theme.backgroundColor }}
      onMouseDown={(event) => event.preventDefault()}
    >
      <ViewTree node={viewModel?.strip ?? notice} onAction={keyboardModule.system.pressAction} />
      {hasKeys && (
        <KeyGrid
          key={field.key}
          pages={field.isTranslatable ? definition.pages : definition.directPages}
          variants={definition.variants}
          theme={theme}
          initialPage={field.initialPage}
          enterVariant={viewModel?.enterAction ?? field.enterVariant}
          onStroke={keyboardModule.system.pressKey}
        />
      )}
    </section>
  );
}

export function KeyboardLayer() {
  const simulator = useSimulator();
  const { system } = useServices().keyboardModule;
  const [permissions] = useControl('permissions');
  const [isSelected] = useControl('isKeyboardSelected', true);
  const [isIncognito] = useControl('isIncognito', false);
  const [keyboard] = useSessionValue('keyboard');
  const isActive = isSelected && permissions.keyboard === 'granted';
  useEffect(
    () => (isActive ? connectDomFields({ simulator, system, isIncognito }) : undefined),
    [isActive, isIncognito, simulator, system],
  );
  return keyboard?.field ? <Keyboard {...keyboard} /> : null;
}
