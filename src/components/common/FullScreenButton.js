import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../design/IconButton.js';
import { FullScreenText } from './FullScreenText.js';

/** @param translation `{ sourceText, sourceLang, translatedText, targetLang }` */
export function FullScreenButton({ translation, ...props }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="expand-outline"
        label={t('fullScreen')}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      {isOpen && <FullScreenText translation={translation} onClose={() => setIsOpen(false)} />}
    </>
  );
}
