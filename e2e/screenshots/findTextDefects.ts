/** Describes each clipped, overflowing or mid-word-broken text. It runs in the page, so it imports nothing. */
export function findTextDefects() {
  const TOLERANCE_PX = 2;
  const {document, getComputedStyle} = globalThis;

  function isClipped(element) {
    if (getComputedStyle(element).overflowX === 'visible') return false;
    return (
      element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight + TOLERANCE_PX
    );
  }

  /** Compares with each ancestor up to the first that scrolls on that axis. */
  function isOverflowing(element, overflowProperty, startSide, endSide) {
    const box = element.getBoundingClientRect();
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const style = getComputedStyle(parent);
      if (['auto', 'scroll'].includes(style[overflowProperty])) return false;
      if (style.display === 'contents') continue;
      const parentBox = parent.getBoundingClientRect();
      const excessPx = Math.max(parentBox[startSide] - box[startSide], box[endSide] - parentBox[endSide]);
      if (excessPx > TOLERANCE_PX) return true;
      // A negative margin extends a touch target over its surroundings on purpose.
      if (style.position === 'fixed' || parseFloat(style[`margin-${startSide}`]) < 0) return false;
    }
    return false;
  }

  function hasBrokenWord(node) {
    return [...(node.nodeValue ?? '').matchAll(/[\p{L}\d]+/gu)].some(({0: word, index}) => {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return new Set([...range.getClientRects()].map(({top}) => Math.round(top))).size > 1;
    });
  }

  function isPlaceholderClipped(input) {
    const context = document.createElement('canvas').getContext('2d');
    const {fontSize, fontFamily} = getComputedStyle(input);
    context.font = `${fontSize} ${fontFamily}`;
    return context.measureText(input.placeholder).width > input.clientWidth;
  }

  function getDefect(element) {
    if (element.tagName === 'INPUT') return isPlaceholderClipped(element) && 'clipped';
    if (isClipped(element)) return 'clipped';
    if ([...element.childNodes].some(hasBrokenWord)) return 'broken word';
    const overflows =
      isOverflowing(element, 'overflowX', 'left', 'right') ||
      isOverflowing(element, 'overflowY', 'top', 'bottom');
    return overflows && 'overflowing';
  }

  // react-native-web renders each Text with dir="auto".
  return [...document.querySelectorAll('div[dir=auto], h1, input')]
    .filter(element => element.checkVisibility())
    .flatMap(element => {
      const defect = getDefect(element);
      return defect ? [`${defect}: ${element.placeholder ?? element.textContent}`] : [];
    });
}
