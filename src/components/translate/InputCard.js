import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_INPUT_LENGTH } from '../../data/limits.js';
import { Button } from '../../design/Button.js';
import { Card } from '../../design/Card.js';
import { IconButton } from '../../design/IconButton.js';
import { useSnackbar } from '../../design/Snackbar.js';
import { Text } from '../../design/Text.js';
import { TextInput } from '../../design/TextInput.js';
import { SPACING } from '../../design/tokens.js';
import { useFocusState } from '../../design/useFocusState.js';
import { useTheme } from '../../design/useTheme.js';
import { useServices } from '../../hooks/useServices.js';
import { countCharacters } from '../../utils/countCharacters.js';

const MAX_LARGE_TEXT_LENGTH = 70;

export function InputCard({ text, isPending, onChangeText, onSubmit }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { clipboard } = useServices();
  const showSnackbar = useSnackbar();
  const { isFocused, focusProps } = useFocusState();
  const characterCount = countCharacters(text);
  const isLong = characterCount > MAX_LARGE_TEXT_LENGTH;
  const isOverLimit = characterCount > MAX_INPUT_LENGTH;

  async function pasteText() {
    const clipboardText = await clipboard.readText().catch(() => '');
    if (clipboardText.trim()) onChangeText(clipboardText);
    else showSnackbar({ message: t('translate:nothingToPaste') });
  }

  return (
    <Card
      style={[
        styles.card,
        isFocused && { borderColor: colors.primary },
        isOverLimit && { borderColor: colors.error },
      ]}
    >
      <View style={styles.inputRow}>
        {/* No maxLength: it would cut a long paste without saying so. */}
        <TextInput
          multiline
          label={t('translate:inputLabel')}
          placeholder={t('translate:placeholder')}
          variant={isLong ? 'body' : 'input'}
          value={text}
          onChangeText={onChangeText}
          style={[styles.input, isLong && styles.tallInput]}
          {...focusProps}
        />
        {text === '' ? (
          <IconButton
            icon="clipboard-outline"
            iconSize={22}
            color="textSecondary"
            label={t('translate:paste')}
            onPress={pasteText}
            style={styles.inputAction}
          />
        ) : (
          <IconButton
            icon="close-circle"
            iconSize={22}
            color="textSecondary"
            label={t('translate:clear')}
            onPress={() => onChangeText('')}
            style={styles.inputAction}
          />
        )}
      </View>
      {isOverLimit && (
        <Text role="alert" aria-live="polite" variant="secondaryBold" color="error">
          {t('errors.inputTooLong', { limit: MAX_INPUT_LENGTH })}
        </Text>
      )}
      <View style={styles.footer}>
        <Text variant="secondary" color={isOverLimit ? 'error' : undefined}>
          {t('translate:counter', { characterCount, limit: MAX_INPUT_LENGTH })}
        </Text>
        <Button
          label={t('translate:submit')}
          trailingIcon="arrow-forward"
          isLoading={isPending}
          isDisabled={isOverLimit}
          onPress={onSubmit}
          style={styles.submit}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  inputRow: { flexDirection: 'row', alignItems: 'flex-start' },
  input: { flex: 1, minHeight: 96, maxHeight: 220, verticalAlign: 'top' },
  tallInput: { minHeight: 154 },
  inputAction: { marginTop: -10, marginRight: -SPACING.md },
  submit: { marginLeft: 'auto' },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
