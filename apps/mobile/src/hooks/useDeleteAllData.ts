import { deleteAllData, selectIsDeleting } from '../store/account/deletion';
import { useAppDispatch, useAppSelector } from './useAppStore';

interface Deletion {
  /** The device is empty, and the server has yet to delete the account. */
  isWaiting: boolean;
  deleteAll(): void;
}

export function useDeleteAllData(): Deletion {
  const dispatch = useAppDispatch();
  return {
    isWaiting: useAppSelector(selectIsDeleting),
    deleteAll: () => dispatch(deleteAllData()),
  };
}
