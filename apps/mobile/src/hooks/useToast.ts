import { toastShown } from '../store/toast';
import { useAppDispatch } from './useAppStore';

export function useToast(): (message: string, undo?: () => void) => void {
  const dispatch = useAppDispatch();
  return (message, undo) => dispatch(toastShown({ message, undo }));
}
