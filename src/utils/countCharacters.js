/** Counts code points after NFC and line-end normalization: the unit of MAX_INPUT_LENGTH. */
export function countCharacters(text) {
  return text.normalize('NFC').replace(/\r\n|[\ud800-\udbff][\udc00-\udfff]/g, ' ').length;
}
