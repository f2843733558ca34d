import layoutData from '../../data/keyboardLayouts.json' with { type: 'json' };
import { getLanguage } from '../../data/languages.js';

export const DEFAULT_LAYOUT_ID = 'qwerty';

/** Returns the layout for `languageCode`. `isComplete` is false when it cannot type the language. */
export function selectLayout(languageCode) {
  const layouts = Object.entries(layoutData.layouts);
  const [layoutId] =
    layouts.find(([, layout]) => layout.languageCodes?.includes(languageCode)) ??
    layouts.find(([, layout]) => layout.script === getLanguage(languageCode).script) ??
    [];
  return {
    layoutId: layoutId ?? DEFAULT_LAYOUT_ID,
    isComplete: Boolean(layoutId) && !layoutData.uncoveredLanguageCodes.includes(languageCode),
  };
}
