import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BubbleCard } from '../components/bubble/BubbleCard.js';
import { Screen } from '../components/common/Screen.js';
import { TranslationCard } from '../components/common/TranslationCard.js';
import { TranslationErrorCard } from '../components/common/TranslationErrorCard.js';
import { LanguagePairControl } from '../components/language/LanguagePairControl.js';
import { DictionaryLinks } from '../components/translate/DictionaryLinks.js';
import { InputCard } from '../components/translate/InputCard.js';
import { IconButton } from '../design/IconButton.js';
import { useAnnouncement } from '../design/useAnnouncement.js';
import { useScrollIntoView } from '../hooks/useScrollIntoView.js';
import { useTranslateController } from './useTranslateController.js';

export function TranslateScreen({ navigation, route }) {
  const { t } = useTranslation();
  const pairControlRef = useRef(null);
  const { scrollRef, scrollIntoView } = useScrollIntoView();
  const controller = useTranslateController({
    initialRequest: route.params,
    onLowConfidence: (candidates) => pairControlRef.current.openPicker('sourceLang', candidates),
  });
  const { translation, error } = controller;
  useAnnouncement(translation?.translatedText);

  return (
    <Screen
      title={t('appName')}
      scrollRef={scrollRef}
      actions={
        <IconButton
          icon="search-outline"
          label={t('translate:dictionary')}
          onPress={() => navigation.navigate('Dictionary')}
        />
      }
    >
      <BubbleCard />
      <LanguagePairControl
        ref={pairControlRef}
        feature="text"
        detectedLang={translation?.detectedLang}
        onChange={controller.handlePairChange}
      />
      <InputCard
        text={controller.inputText}
        isPending={controller.isPending}
        onChangeText={controller.changeText}
        onSubmit={controller.submitInput}
      />
      {translation && (
        <TranslationCard
          testID="translation-result"
          role="status"
          translation={translation}
          isStarred={controller.isStarred}
          onToggleStar={controller.toggleStar}
          onLayout={scrollIntoView}
        >
          <DictionaryLinks translation={translation} />
        </TranslationCard>
      )}
      {error && (
        <View onLayout={scrollIntoView}>
          <TranslationErrorCard
            error={error}
            onRetry={controller.submitInput}
            onChooseLanguage={(side) =>
              pairControlRef.current.openPicker(side, error.details?.candidates)
            }
          />
        </View>
      )}
    </Screen>
  );
}
