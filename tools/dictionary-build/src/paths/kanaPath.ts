import { kanaChart, type KanaCell, type KanaRow, type KanaScript } from '@fudemichi/japanese';
import type { PlannedPath, PlannedUnit } from './plan';

export function kanaPath(): PlannedPath {
  return {
    id: 'kana',
    series: 'kana',
    title: 'Kana Path',
    units: [...unitsOf('hiragana', 'Hiragana'), ...unitsOf('katakana', 'Katakana')],
  };
}

function unitsOf(script: KanaScript, name: string): PlannedUnit[] {
  const chart = kanaChart(script);
  const cellsOf = (rows: KanaRow[]): KanaCell[] => rows.flat().filter(cell => cell !== null);
  const rowUnit = (rows: KanaRow[], section: string): PlannedUnit => {
    const cells = cellsOf(rows);
    return {
      id: `kana-${script}-${cells[0].romaji}`,
      title: cells.map(cell => cell.romaji).join(' '),
      section,
      literals: cells.map(cell => cell.text),
    };
  };
  const smallUnit = (key: string, title: string, literals: string[]): PlannedUnit => ({
    id: `kana-${script}-${key}`,
    title,
    section: `Small ${script}`,
    literals,
  });

  const [vowels, others] = [chart.small.slice(0, 1), chart.small.slice(1)].map(rows =>
    cellsOf(rows).map(cell => cell.text),
  );
  // ん is too little for a unit, so it joins わ and を.
  const basicRows = [...chart.basic.slice(0, -2).map(row => [row]), chart.basic.slice(-2)];
  const basic = basicRows.map(rows => rowUnit(rows, name));
  // Few katakana words can be written without ー, so it comes with the vowels that it lengthens.
  if (script === 'katakana') basic[0].literals.push('ー');

  return [
    ...basic,
    ...chart.voiced.map(row => rowUnit([row], `Voiced ${script}`)),
    smallUnit('small', 'Small ya yu yo tsu', others),
    smallUnit('small-vowels', 'Small vowels', vowels),
  ];
}
