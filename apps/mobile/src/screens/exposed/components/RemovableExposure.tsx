import { memo, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { IconButton } from '../../../components/IconButton';
import { XIcon } from '../../../components/icons';
import { ExposureRow } from '../../../components/items/ExposureRow';
import { useRemoveExposure, type ExposedItem } from '../../../hooks/useExposures';
import { textOf } from '../../../lib/itemWording';

export const RemovableExposure = memo(
  ({ exposed }: { exposed: ExposedItem }): ReactNode => {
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
  },
  // Exposures are rated anew each minute, mostly with the same result.
  (before, after) => shallowEqual(before.exposed, after.exposed),
);
