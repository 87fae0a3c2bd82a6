import type { ReactNode } from 'react';
import { Button, ButtonRow } from '../../../components/Button';
import { Note } from '../../../components/Note';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { STORE_UNAVAILABLE, useProduct, useStoreErrand } from '../../../hooks/useUnlock';

export function StoreActions(): ReactNode {
  const { data: product, isError, isFetching, refetch } = useProduct();
  const { run, running, news } = useStoreErrand();
  const note = news ?? (isError ? STORE_UNAVAILABLE : null);
  useAnnouncement(note);
  return (
    <>
      {note && <Note message={note} />}
      <ButtonRow>
        <Button
          kind="plain"
          label="Restore"
          busy={running === 'restore'}
          onPress={() => run('restore')}
        />
        {product ? (
          <Button
            label={`Buy for ${product.price}`}
            busy={running === 'buy'}
            onPress={() => run('buy')}
          />
        ) : (
          <Button label={isFetching ? 'Buy' : 'Try again'} busy={isFetching} onPress={refetch} />
        )}
      </ButtonRow>
    </>
  );
}
