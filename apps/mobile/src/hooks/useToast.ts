import { useCallback } from 'react';
import { toastShown } from '../store/toast';
import { useAppDispatch } from './useAppStore';

export function useToast(): (message: string, undo?: () => void) => void {
  const dispatch = useAppDispatch();
  return useCallback((message, undo) => dispatch(toastShown({ message, undo })), [dispatch]);
}
