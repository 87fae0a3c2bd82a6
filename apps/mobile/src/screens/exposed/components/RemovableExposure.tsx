import type { ReactNode } from 'react';
import { IconButton } from '../../../components/IconButton';
import { XIcon } from '../../../components/icons';
import { ExposureRow } from '../../../components/items/ExposureRow';
import { useRemoveExposure, type ExposedItem } from '../../../hooks/useExposures';
import { textOf } from '../../../lib/itemWording';

export function RemovableExposure({ exposed }: { exposed: ExposedItem }): ReactNode {
  const remove = useRemoveExposure();
  const name = textOf(exposed.item);
  return (
    <ExposureRow
      exposed={exposed}
      control={
        <IconButton
          icon={XIcon}
          size="regular"
          tone="soft-ink"
          label={`Remove ${name}`}
          onPress={() => remove(exposed.exposure, name)}
        />
      }
    />
  );
}
