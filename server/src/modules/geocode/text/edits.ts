const LETTERS = [...'abcdefghijklmnopqrstuvwxz'];

/** Returns every normalised text that is one insertion, deletion, substitution or transposition from `text`. */
export function listSingleEdits(text: string): string[] {
  const edits = LETTERS.map(letter => text + letter);
  for (let index = 0; index < text.length; index++) {
    const head = text.slice(0, index);
    const current = text.charAt(index);
    const tail = text.slice(index + 1);
    edits.push(head + tail, head + tail.charAt(0) + current + tail.slice(1));
    for (const letter of LETTERS) edits.push(head + letter + tail, head + letter + current + tail);
  }
  return edits;
}

/** A transposition of adjacent letters counts as one edit. */
export function isWithinEditDistance(left: string, right: string, maxEditCount: number): boolean {
  if (left === right) return true;
  if (maxEditCount === 0 || Math.abs(left.length - right.length) > maxEditCount) return false;

  let index = 0;
  while (left[index] === right[index]) index++;
  const matchesAfterSkipping = (leftCount: number, rightCount: number) =>
    isWithinEditDistance(left.slice(index + leftCount), right.slice(index + rightCount), maxEditCount - 1);
  const isTransposed = left[index] === right[index + 1] && left[index + 1] === right[index];
  return (
    matchesAfterSkipping(1, 1) ||
    matchesAfterSkipping(1, 0) ||
    matchesAfterSkipping(0, 1) ||
    (isTransposed && matchesAfterSkipping(2, 2))
  );
}
