export const keyboardExtension = {};
