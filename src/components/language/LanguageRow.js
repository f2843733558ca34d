import { StyleSheet, View } from 'react-native';
import { AUTO_LANGUAGE } from '../../data/languages.js';
import { Icon } from '../../design/Icon.js';
import { ListRow } from '../../design/ListRow.js';
import { RADIUS, SPACING } from '../../design/tokens.js';
import { useTheme } from '../../design/useTheme.js';
import { PackActionButton } from '../packs/PackActionButton.js';

export function LanguageRow({ option, isSelected, hasPackAction, onSelect, onNavigate }) {
  const { colors } = useTheme();
  const { code, name, nativeName } = option;
  return (
    <View style={[styles.row, isSelected && { backgroundColor: colors.primaryContainer }]}>
      <ListRow
        role="radio"
        aria-checked={isSelected}
        label={name}
        title={name}
        description={nativeName === name ? null : nativeName}
        leading={
          <View style={styles.checkmark}>
            {isSelected && <Icon name="checkmark" size={20} color="primary" />}
          </View>
        }
        trailing={null}
        onPress={() => onSelect(code)}
        style={styles.option}
      />
      {hasPackAction && code !== AUTO_LANGUAGE && (
        <PackActionButton languageCode={code} onNavigate={onNavigate} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  option: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.sm },
  checkmark: { width: 20 },
});
