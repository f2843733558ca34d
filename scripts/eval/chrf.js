// chrF (Popović, 2015) with sacreBLEU's defaults: character n-grams up to 6, beta 2, case kept,
// whitespace removed, statistics summed over the corpus.
const MAX_ORDER = 6;
const BETA = 2;

function countNgrams(characters, order) {
  const counts = new Map();
  for (let start = 0; start + order <= characters.length; start += 1) {
    const ngram = characters.slice(start, start + order).join('');
    counts.set(ngram, (counts.get(ngram) ?? 0) + 1);
  }
  return counts;
}

/** Returns the corpus score, from 0 to 100, of `hypotheses` against the aligned `references`. */
export function computeChrf(hypotheses, references) {
  const totals = Array.from({ length: MAX_ORDER }, () => ({
    hypothesis: 0,
    reference: 0,
    match: 0,
  }));
  hypotheses.forEach((hypothesisText, lineIndex) => {
    const hypothesis = [...hypothesisText.replace(/\s/g, '')];
    const reference = [...references[lineIndex].replace(/\s/g, '')];
    totals.forEach((total, orderIndex) => {
      total.hypothesis +=
        Math.max(0, hypothesis.length - orderIndex) * (reference.length > orderIndex);
      total.reference += Math.max(0, reference.length - orderIndex);
      const referenceCounts = countNgrams(reference, orderIndex + 1);
      for (const [ngram, count] of countNgrams(hypothesis, orderIndex + 1)) {
        total.match += Math.min(count, referenceCounts.get(ngram) ?? 0);
      }
    });
  });

  const usedTotals = totals.filter((total) => total.hypothesis > 0 && total.reference > 0);
  const computeMeanRatio = (name) =>
    usedTotals.reduce((sum, total) => sum + total.match / total[name], 0) / usedTotals.length;
  const precision = computeMeanRatio('hypothesis');
  const recall = computeMeanRatio('reference');
  return (100 * (1 + BETA ** 2) * precision * recall) / (BETA ** 2 * precision + recall) || 0;
}
