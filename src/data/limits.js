export const MAX_INPUT_LENGTH = 5000;
export const SPEECH_RATE_RANGE = { minimum: 0.5, maximum: 2, step: 0.1 };
export const BUBBLE_OPACITY_RANGE = { minimum: 0.3, maximum: 1, step: 0.05 };
