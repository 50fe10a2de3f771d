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
  const leftRest = left.slice(index + 1);
  const rightRest = right.slice(index + 1);
  const isTransposed = left[index] === rightRest[0] && leftRest[0] === right[index];
  return (
    isWithinEditDistance(leftRest, rightRest, maxEditCount - 1) ||
    isWithinEditDistance(leftRest, right.slice(index), maxEditCount - 1) ||
    isWithinEditDistance(left.slice(index), rightRest, maxEditCount - 1) ||
    (isTransposed && isWithinEditDistance(leftRest.slice(1), rightRest.slice(1), maxEditCount - 1))
  );
}
