import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Screen } from '../components/common/Screen.js';
import { DictionaryEntry } from '../components/dictionary/DictionaryEntry.js';
import { DictionaryProblem } from '../components/dictionary/DictionaryProblem.js';
import { StarredWords } from '../components/dictionary/StarredWords.js';
import { LanguageButton } from '../components/language/LanguageButton.js';
import { LanguagePicker } from '../components/language/LanguagePicker.js';
import { Button } from '../design/Button.js';
import { SearchField } from '../design/SearchField.js';
import { Spinner } from '../design/Spinner.js';
import { SPACING } from '../design/tokens.js';
import { useWindowLayout } from '../design/useWindowLayout.js';
import { useStarredWords } from '../hooks/dictionary/useStarredWords.js';
import { getLanguageName } from '../i18n/languageNames.js';
import { useDictionaryController } from './useDictionaryController.js';

export function DictionaryScreen({ route }) {
  const { t } = useTranslation();
  const controller = useDictionaryController(route.params);
  const { lang, entry, problemCode, lookUpWord } = controller;
  const { hasLargeText } = useWindowLayout();
  const starredWords = useStarredWords();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const openPicker = () => setIsPickerVisible(true);
  const pickerTitle = t('dictionary:language');
  const languageName = getLanguageName(lang, t);

  return (
    <Screen title={t('dictionary:title')} layout="fixed">
      <View style={[styles.controls, hasLargeText && styles.stackedControls]}>
        <SearchField
          testID="dictionary-search"
          label={t('dictionary:search')}
          value={controller.inputText}
          autoFocus={controller.isIdle && !problemCode}
          onChangeText={controller.changeText}
          onSubmitEditing={() => lookUpWord()}
          style={!hasLargeText && styles.fill}
        />
        <LanguageButton
          name={languageName}
          label={t('language.buttonLabel', { side: pickerTitle, language: languageName })}
          onPress={openPicker}
          style={!hasLargeText && styles.language}
        />
      </View>
      {controller.hasUnsentText && (
        <Button label={t('dictionary:submit')} onPress={() => lookUpWord()} style={styles.submit} />
      )}
      {controller.isIdle ? (
        <StarredWords starredWords={starredWords} problemCode={problemCode} onLookUp={lookUpWord} />
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.result}
        >
          {controller.isLoading && (
            <Spinner size="large" label={t('loading')} style={styles.fill} />
          )}
          {problemCode && (
            <DictionaryProblem
              code={problemCode}
              onRetry={lookUpWord}
              onChooseLanguage={openPicker}
            />
          )}
          {entry && (
            <DictionaryEntry
              entry={entry}
              lang={lang}
              starredWords={starredWords}
              onLookUp={lookUpWord}
            />
          )}
        </ScrollView>
      )}
      <LanguagePicker
        isVisible={isPickerVisible}
        title={pickerTitle}
        selectedCode={lang}
        hasPackActions={false}
        onSelect={(languageCode) => lookUpWord({ lang: languageCode })}
        onClose={() => setIsPickerVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.md,
  },
  stackedControls: { flexDirection: 'column' },
  fill: { flex: 1 },
  language: { maxWidth: '45%', paddingHorizontal: SPACING.md },
  submit: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
  result: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
});
