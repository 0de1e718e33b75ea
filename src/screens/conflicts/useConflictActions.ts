import { useServices } from '../../context/ServicesContext';
import type {
  ComparableConflict,
  Conflict,
} from '../../domain/conflicts/conflict';
import {
  Difference,
  WHOLE_RECORD_KEY,
} from '../../domain/conflicts/differences';
import { useAction } from '../../hooks/useAction';
import type { Task } from '../../hooks/useTask';
import { dismissConflicts } from '../../usecases/conflicts/DismissConflictsUseCase';
import {
  getFieldConversion,
  restoreConflict,
} from '../../usecases/conflicts/RestoreConflictUseCase';
import { useFieldActions } from '../fields/useFieldActions';

function describeRestore(conflict: Conflict, differences: Difference[]) {
  const [{ key, label }] = differences;
  if (key === WHOLE_RECORD_KEY) {
    return conflict.overwritten.payload === null ? 'Deleted' : 'Brought back';
  }
  return differences.length === 1
    ? `Took back “${label}”`
    : 'Took back the edit';
}

export function useConflictActions({ id, listId }: Conflict, task: Task) {
  const services = useServices();
  const runAction = useAction();
  const { confirmUpdate } = useFieldActions(listId ?? '', task);

  function restore(conflict: ComparableConflict, differences: Difference[]) {
    const keys = differences.map(({ key }) => key);
    const conversion = getFieldConversion(conflict, keys);
    return runAction(
      async () =>
        !conversion || (await confirmUpdate(conversion.field, conversion.draft))
          ? task.run(control => restoreConflict(services, id, keys, control))
          : null,
      describeRestore(conflict, differences),
    );
  }

  function dismiss() {
    return runAction(() => dismissConflicts(services, [id]), 'Edit dismissed');
  }

  return { restore, dismiss };
}
