import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PHRASE_CATEGORIES, PHRASES } from '../../data/phrasebook/index.js';
import { Card } from '../../design/Card.js';
import { CATEGORY_COLORS } from '../../design/categoryColors.js';
import { IconTile } from '../../design/IconTile.js';
import { Text } from '../../design/Text.js';
import { RADIUS, SPACING } from '../../design/tokens.js';
import { Touchable } from '../../design/Touchable.js';
import { useTheme } from '../../design/useTheme.js';

const CATEGORY_ICONS = {
  airport: 'airplane',
  hotel: 'bed',
  dining: 'restaurant',
  emergency: 'medkit',
  directions: 'navigate',
  shopping: 'bag-handle',
};

export function CategoryGrid({ onOpenCategory }) {
  const { t } = useTranslation();
  const categoryColors = CATEGORY_COLORS[useTheme().isDark ? 'dark' : 'light'];
  return (
    <View style={styles.grid}>
      {PHRASE_CATEGORIES.map((category) => {
        const title = t(`phrasebook:categories.${category}`);
        const count = PHRASES.filter((phrase) => phrase.category === category).length;
        return (
          <Touchable
            key={category}
            label={title}
            onPress={() => onOpenCategory(category)}
            style={styles.cell}
          >
            <Card style={styles.card}>
              <IconTile icon={CATEGORY_ICONS[category]} {...categoryColors[category]} />
              <View>
                <Text variant="heading">{title}</Text>
                <Text variant="secondary">{t('phrasebook:phraseCount', { count })}</Text>
              </View>
            </Card>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.md / 2 },
  // A cell whose title is wider than half a row, as with large text, takes a row of its own.
  cell: {
    flexGrow: 1,
    minWidth: '50%',
    maxWidth: '100%',
    padding: SPACING.md / 2,
    borderRadius: RADIUS.sheet,
  },
  card: { flexGrow: 1, gap: SPACING.sm, paddingRight: SPACING.sm },
});
