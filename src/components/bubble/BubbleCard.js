export function BubbleCard() {
  return null;
}
