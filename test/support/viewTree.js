/** Returns `node` and its descendants in pre-order. */
export function listViewNodes(node) {
  return node ? [node, ...(node.children ?? []).flatMap(listViewNodes)] : [];
}

export function listViewTexts(node) {
  return listViewNodes(node).flatMap(({ text }) => text ?? []);
}

/** Returns the action string of the first enabled control with `name` as its label or a text. */
export function findViewAction(node, name) {
  const control = listViewNodes(node).find(
    (candidate) =>
      candidate.action &&
      !candidate.isDisabled &&
      (candidate.label === name || listViewTexts(candidate).includes(name)),
  );
  if (!control) throw new Error(`No enabled control has name="${name}" in: ${listViewTexts(node)}`);
  return control.action;
}
