export function listPermutations(items) {
  if (items.length === 0) return [[]];
  return items.flatMap((item, index) =>
    listPermutations(items.toSpliced(index, 1)).map(rest => [item, ...rest]),
  );
}
