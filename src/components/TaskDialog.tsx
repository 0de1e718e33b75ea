import type { Task } from '../hooks/useTask';
import { ProgressDialog } from './ui';

interface TaskDialogProps {
  task: Task;
  title: string;
}

/** Shows the progress of a slow `task`, with Cancel. */
export function TaskDialog({ task, title }: TaskDialogProps) {
  return (
    <ProgressDialog
      visible={task.isSlow}
      title={title}
      progress={task.progress ?? 1}
      onCancel={task.cancel}
    />
  );
}
