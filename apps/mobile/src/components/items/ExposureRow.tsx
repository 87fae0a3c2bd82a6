import type { ReactNode } from 'react';
import type { ExposedItem } from '../../hooks/useExposures';
import type { RowProps } from '../Row';
import { Tag } from '../Tag';
import { ItemRow } from './ItemRow';

function tagFor({ missed, fading, due }: ExposedItem): ReactNode {
  if (missed) return <Tag label="Missed lately" tone="wrong" />;
  if (fading) return <Tag label="Fading" tone="fading" />;
  return due ? <Tag label="Due soon" /> : null;
}

export function ExposureRow({ exposed, ...row }: RowProps & { exposed: ExposedItem }): ReactNode {
  return <ItemRow item={exposed.item} aside={tagFor(exposed)} {...row} />;
}
