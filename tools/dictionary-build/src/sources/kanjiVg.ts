import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Drawing, Part } from './strokes';
import { childrenNamed, readXmlRecords, type XmlElement } from './xml';

/** A code point alone. Variants have a suffix, as in `05f85-Kaisho.svg`. */
const STANDARD_FILE = /^[0-9a-f]{5}\.svg$/;
const JAPANESE_LETTER = /[\p{Unified_Ideograph}\p{Script=Hiragana}\p{Script=Katakana}ー々]/u;

/** Reads the kana and kanji of a folder of KanjiVG's SVG files. */
export async function readKanjiVg(folder: string): Promise<Drawing[]> {
  const names = (await readdir(folder)).filter(name => STANDARD_FILE.test(name)).sort();
  const drawings: Drawing[] = [];
  for (const name of names) {
    const literal = String.fromCodePoint(parseInt(name, 16));
    if (JAPANESE_LETTER.test(literal)) drawings.push(await readSvg(join(folder, name), literal));
  }
  return drawings;
}

async function readSvg(file: string, literal: string): Promise<Drawing> {
  const [pathLayer, numberLayer] = await readXmlRecords(file, 'g', layer => layer);
  const [character] = pathLayer.children;
  const paths = descendants(character, 'path');
  return {
    literal,
    strokes: paths.map(path => path.attributes.d ?? ''),
    strokeTypes: paths.map(path => path.attributes['kvg:type'] ?? ''),
    numberPositions: numberLayer.children.map(positionOf),
    parts: partsOf(character, character),
  };
}

function descendants(parent: XmlElement, name: string): XmlElement[] {
  return parent.children.flatMap(child => [
    ...(child.name === name ? [child] : []),
    ...descendants(child, name),
  ]);
}

/** A number is placed by `matrix(1 0 0 1 x y)`. */
function positionOf(label: XmlElement): [number, number] {
  const [x, y] = (label.attributes.transform?.match(/-?[\d.]+/g) ?? []).slice(-2).map(Number);
  return [x, y];
}

function partsOf(parent: XmlElement, character: XmlElement): Part[] {
  const paths = descendants(character, 'path');
  return childrenNamed(parent, 'g').flatMap(group => {
    const pieces = piecesOf(group, character);
    if (pieces[0] !== group) return [];
    const ownPaths = new Set(pieces.flatMap(piece => descendants(piece, 'path')));
    return {
      element: group.attributes['kvg:element'],
      original: group.attributes['kvg:original'],
      position: group.attributes['kvg:position'],
      strokes: [...ownPaths].map(path => paths.indexOf(path)),
      parts: pieces.flatMap(piece => partsOf(piece, character)),
    };
  });
}

/** An element that is not written in one go comes in pieces: the 囗 of 国 is closed last. */
function piecesOf(group: XmlElement, character: XmlElement): XmlElement[] {
  if (!group.attributes['kvg:part']) return [group];
  return descendants(character, 'g').filter(
    ({ attributes }) =>
      attributes['kvg:part'] &&
      attributes['kvg:element'] === group.attributes['kvg:element'] &&
      attributes['kvg:number'] === group.attributes['kvg:number'],
  );
}
