import { useCallback } from 'react';
import { Banner, useDialogs } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import type { DuplicatePair } from '../../domain/duplicates/DuplicateFinder';
import { formatCount } from '../../domain/locale';
import { useAction } from '../../hooks/useAction';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import type { Task } from '../../hooks/useTask';
import {
  countMerges,
  findExactMatches,
  mergeExactMatches,
} from '../../usecases/duplicates/MergeExactMatchesUseCase';

interface ExactMatchBannerProps {
  listId: string;
  pairs: DuplicatePair[];
  task: Task;
}

/** Offers to merge, in one step, the pairs that need no choice. */
export function ExactMatchBanner({
  listId,
  pairs,
  task,
}: ExactMatchBannerProps) {
  const services = useServices();
  const { confirm } = useDialogs();
  const runAction = useAction();
  const mergeSets = useDatabaseQuery(
    useCallback(sql => findExactMatches(sql, listId, pairs), [listId, pairs]),
    ['custom_field'],
  ).data;
  if (!mergeSets?.length) {
    return null;
  }
  const countText = formatCount(
    countMerges(mergeSets),
    services.adapters.locale,
    'exact match',
    'exact matches',
  );

  async function mergeAll() {
    const isConfirmed = await confirm({
      title: `Merge ${countText}?`,
      message:
        'Every phone, e-mail, address, group and note is kept. The extra copies move to Recently deleted.',
      confirmLabel: 'Merge',
    });
    if (isConfirmed) {
      runAction(
        () => task.run(control => mergeExactMatches(services, listId, control)),
        `Merged ${countText}`,
        { isAtomic: true },
      );
    }
  }

  return (
    <Banner
      icon="auto-fix"
      title={countText}
      message="Their details agree, so there is nothing to choose."
      action={{ label: 'Merge all', onPress: mergeAll }}
    />
  );
}
