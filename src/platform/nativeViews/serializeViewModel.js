import Ionicons from '@expo/vector-icons/Ionicons';

/** Returns `viewModel` as JSON for Kotlin, with the name in each `icon` field replaced by its glyph. */
export function serializeViewModel(viewModel) {
  return JSON.stringify(viewModel, (key, value) =>
    key === 'icon' && value ? String.fromCodePoint(Ionicons.glyphMap[value]) : value,
  );
}
