import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { PHRASES } from '../../data/phrasebook/index.js';
import { Card } from '../../design/Card.js';
import { ProgressBar } from '../../design/ProgressBar.js';
import { Text } from '../../design/Text.js';
import { SPACING } from '../../design/tokens.js';
import { useTheme } from '../../design/useTheme.js';
import { getLanguageName } from '../../i18n/languageNames.js';
import { selectMachineTranslations } from '../../store/phrasebook/phrasebookSlice.js';
import { EngineBadge } from '../common/EngineBadge.js';

/** Labels one `side` of usePhrasebook as machine-translated, and shows its progress. */
export function MachineTranslationNotice({ side: { languageCode, isPending } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const translationsById = useSelector((state) => selectMachineTranslations(state)[languageCode]);
  if (!translationsById && !isPending) return null;
  const translations = Object.values(translationsById ?? {});
  const progress = translations.length / PHRASES.length;
  const engine = translations.some((item) => item.engine === 'online') ? 'online' : 'device';
  return (
    <Card variant="accent" style={styles.card}>
      <View style={styles.header}>
        <Text variant="bodyBold">{t('phrasebook:machine.title')}</Text>
        {translationsById && <EngineBadge engine={engine} />}
      </View>
      <Text variant="secondary">
        {t('phrasebook:machine.message', { language: getLanguageName(languageCode, t) })}
      </Text>
      {isPending && progress < 1 && (
        <ProgressBar
          label={t('phrasebook:translating')}
          progress={progress}
          style={[styles.progress, { backgroundColor: colors.surface }]}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    justifyContent: 'space-between',
  },
  progress: { marginVertical: SPACING.xs },
});
