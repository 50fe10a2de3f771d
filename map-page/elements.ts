/** `text` is never parsed as HTML. */
export function createElement(className: string, text = ''): HTMLElement {
  return Object.assign(document.createElement('div'), {className, textContent: text});
}
