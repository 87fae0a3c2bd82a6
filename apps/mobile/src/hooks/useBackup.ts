import { BackupError } from '@fudemichi/study';
import { useMutation } from '@tanstack/react-query';
import { exportBackup, importBackup } from '../store/backup';
import { useAppDispatch } from './useAppStore';
import { useToast } from './useToast';

const TASKS = {
  export: {
    thunk: exportBackup,
    done: 'Backup saved.',
    failed: 'The backup could not be saved. Try another place.',
  },
  import: {
    thunk: importBackup,
    done: 'Backup imported.',
    failed: 'The file could not be opened. Nothing was changed.',
  },
};

type Task = keyof typeof TASKS;

interface BackupWork {
  run(task: Task): void;
  running: Task | null;
  problem: string | null;
}

function problemIn(task: Task, error: Error): string {
  return error instanceof BackupError
    ? `${error.message} Nothing was changed.`
    : TASKS[task].failed;
}

export function useBackup(): BackupWork {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (task: Task) => dispatch(TASKS[task].thunk()),
    onSuccess: (happened, task) => happened && toast(TASKS[task].done),
    networkMode: 'always',
  });
  return {
    run: task => isPending || mutate(task),
    running: isPending ? variables : null,
    problem: error && problemIn(variables, error),
  };
}
