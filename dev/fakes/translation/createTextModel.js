/**
 * A loaded model whose tokens are code points. `translateSentence(input)` returns the output text,
 * or `{ text, isComplete }`.
 */
export function createTextModel(translateSentence) {
  const encode = (text) => Array.from(text, (character) => character.codePointAt(0));
  const decode = (tokenIds) => String.fromCodePoint(...tokenIds);
  return {
    encode,
    decode,
    findUnknownSpans: () => [],
    async generate(tokenIdRows) {
      return tokenIdRows.map((tokenIds) => {
        const output = translateSentence(decode(tokenIds));
        return { tokenIds: encode(output.text ?? output), isComplete: output.isComplete ?? true };
      });
    },
    async release() {},
  };
}
