/** The icon of each Translation origin, in the order of the source filter. */
export const ORIGIN_ICONS = {
  text: 'text',
  bubble: 'language',
  camera: 'camera',
  gallery: 'images',
  conversation: 'chatbubbles',
  keyboard: 'keypad',
  phrase: 'book',
};
