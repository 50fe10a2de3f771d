import {setImmediate} from 'node:timers/promises';
import {SaxesParser} from 'saxes';

/** Names have no namespace prefix, because prefixes differ between publishers. */
export interface XmlElement {
  name: string;
  attributes: Partial<Record<string, string>>;
  children: XmlElement[];
  text: string;
}

const CHUNK_LENGTH = 64 * 1024;

export function removePrefix(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1);
}

/**
 * Yields each element named in `names` when it ends, detached from its parent, so memory stays bounded.
 * Returns to the event loop between chunks. Throws when `xml` is not well-formed.
 */
export async function* readXmlElements(xml: string, names: readonly string[]): AsyncGenerator<XmlElement> {
  const parser = new SaxesParser();
  const openElements: XmlElement[] = [];
  const completeElements: XmlElement[] = [];

  function appendText(text: string): void {
    const element = openElements.at(-1);
    if (element) element.text += text.trim();
  }

  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('opentag', tag => {
    const attributes: XmlElement['attributes'] = {};
    for (const [name, value] of Object.entries(tag.attributes)) attributes[removePrefix(name)] = value;
    openElements.push({name: removePrefix(tag.name), attributes, children: [], text: ''});
  });
  parser.on('closetag', () => {
    const element = openElements.pop();
    if (!element) return;
    if (names.includes(element.name)) completeElements.push(element);
    else openElements.at(-1)?.children.push(element);
  });

  for (let offset = 0; offset < xml.length; offset += CHUNK_LENGTH) {
    parser.write(xml.slice(offset, offset + CHUNK_LENGTH));
    yield* completeElements.splice(0);
    await setImmediate();
  }
  parser.close();
}

/** Returns the descendants of `root` that have one of `names`, in document order. */
export function findElements(root: XmlElement | undefined, ...names: string[]): XmlElement[] {
  const elements: XmlElement[] = [];
  function visitElement(element: XmlElement): void {
    if (names.includes(element.name)) elements.push(element);
    element.children.forEach(visitElement);
  }
  root?.children.forEach(visitElement);
  return elements;
}

export function findChild(parent: XmlElement, ...names: string[]): XmlElement | undefined {
  return parent.children.find(child => names.includes(child.name));
}

export function findTexts(root: XmlElement | undefined, ...names: string[]): string[] {
  return findElements(root, ...names).map(element => element.text);
}

/** Returns the text of the first descendant named `name`, or an empty string. */
export function findText(root: XmlElement | undefined, name: string): string {
  return findTexts(root, name)[0] ?? '';
}

export function findNumber(root: XmlElement | undefined, name: string): number | null {
  const value = Number.parseFloat(findText(root, name));
  return Number.isFinite(value) ? value : null;
}
