import dialogueRows from '../translation/samples/conversation.json' with { type: 'json' };

/** The phrase that the simulated speaker says next: the typed one, or the dialogue's next line. */
export function getNextPhrase({ spokenPhrase = '', dialogueIndex = 0 }, languageCode) {
  const row = dialogueRows[dialogueIndex % dialogueRows.length];
  return spokenPhrase.trim() || (row[languageCode] ?? row.en);
}
