import { useTranslation } from 'react-i18next';
import prompts from '../../data/conversationPrompts.json' with { type: 'json' };
import { Text } from '../../design/Text.js';
import { useAnnouncement } from '../../design/useAnnouncement.js';

/** A prompt in the speaker's `languageCode`, or in the interface language where we have none. */
export function Prompt({ promptKey, languageCode, isAnnounced = false, ...props }) {
  const { i18n } = useTranslation();
  const promptLanguage = languageCode in prompts ? languageCode : i18n.language;
  const text = prompts[promptLanguage][promptKey];
  useAnnouncement(isAnnounced && text);
  return (
    <Text
      variant="secondary"
      role={isAnnounced ? 'alert' : undefined}
      languageCode={promptLanguage}
      {...props}
    >
      {text}
    </Text>
  );
}
