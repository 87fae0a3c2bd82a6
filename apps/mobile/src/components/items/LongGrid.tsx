import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTilesAcross } from '../../hooks/useColumn';
import { groupedBy, inRowsOf } from '../../lib/lists';
import { counted } from '../../lib/wording';
import { LongList } from '../Scroll';
import { Section } from '../Section';
import { TileRow } from './TileGrid';

interface Props<Cell> {
  cells: readonly Cell[];
  /** Cells with the same heading stand together under it. */
  headingOf(cell: NoInfer<Cell>): string;
  renderTile(cell: Cell): ReactNode;
  tileWidth?: number;
  header?: ReactElement;
}

export function byStrokeCount({ strokeCount }: { strokeCount: number }): string {
  return counted(strokeCount, 'stroke');
}

/** The body of a page that is a grid of hundreds of tiles. */
export function LongGrid<Cell>({
  cells,
  headingOf,
  renderTile,
  tileWidth,
  header,
}: Props<Cell>): ReactNode {
  const columns = useTilesAcross(tileWidth);
  const lines = useMemo(
    () =>
      groupedBy(cells, headingOf).flatMap(([heading, group]) => [
        heading,
        ...inRowsOf(columns, group),
      ]),
    [cells, headingOf, columns],
  );
  return (
    <LongList
      data={lines}
      ListHeaderComponent={header}
      getItemType={line => typeof line}
      renderItem={({ item: line }) =>
        typeof line === 'string' ? (
          <Section title={line} />
        ) : (
          <TileRow columns={columns} tiles={line.map(renderTile)} />
        )
      }
    />
  );
}
