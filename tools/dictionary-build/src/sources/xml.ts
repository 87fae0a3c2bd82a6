import { SaxesParser } from 'saxes';
import { textPieces } from './textFile';

export interface XmlElement {
  name: string;
  attributes: Record<string, string | undefined>;
  text: string;
  children: XmlElement[];
}

/** JMdict would otherwise fill memory with two million empty lists. */
const NO_TEXTS: string[] = [];

/** Converts each child of the root as it closes, so the whole tree is never held at once. */
export async function readXmlRecords<Result>(
  file: string,
  recordName: string,
  convert: (record: XmlElement) => Result,
): Promise<Result[]> {
  const parser = new SaxesParser({ fileName: file, xmlns: false });
  const results: Result[] = [];
  const open: XmlElement[] = [];

  // JMdict writes its tags as entities. We want the name, `&v5k;` as "v5k", not the description.
  parser.on('doctype', doctype => {
    for (const [, name] of doctype.matchAll(/<!ENTITY (\S+)/g)) parser.ENTITIES[name] = name;
  });
  parser.on('opentag', ({ name, attributes }) => {
    open.push({ name, attributes, text: '', children: [] });
  });
  parser.on('text', text => {
    if (open.length > 0) open[open.length - 1].text = text;
  });
  parser.on('closetag', () => {
    const element = open.pop() as XmlElement;
    if (open.length > 1) open[open.length - 1].children.push(element);
    else if (element.name === recordName) results.push(convert(element));
  });

  for await (const piece of textPieces(file)) parser.write(piece);
  parser.close();
  return results;
}

export function childrenNamed(parent: XmlElement | undefined, name: string): XmlElement[] {
  return parent?.children.filter(child => child.name === name) ?? [];
}

export function textsNamed(parent: XmlElement, ...names: string[]): string[] {
  const named = parent.children.filter(child => names.includes(child.name));
  return named.length > 0 ? named.map(child => child.text) : NO_TEXTS;
}
