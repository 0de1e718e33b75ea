import { useDialogs, useToast } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import type { ConditionSet, SavedSearch } from '../../domain/view';
import { useAction } from '../../hooks/useAction';
import {
  createSavedSearch,
  deleteSavedSearch,
  renameSavedSearch,
  updateSavedSearch,
} from '../../usecases/search/SavedSearchUseCase';
import { useApplySavedSearch } from './useApplySavedSearch';

/** The dialogs, writes and toasts of saved searches. Saving or updating a search also applies it. */
export function useSavedSearchActions(listId: string) {
  const services = useServices();
  const { promptText } = useDialogs();
  const { showToast } = useToast();
  const runAction = useAction();
  const applySearch = useApplySavedSearch(listId);

  return {
    /** Asks for a name, and resolves to whether the search was saved. */
    async saveSearch(conditionSet: ConditionSet): Promise<boolean> {
      const savedName = await promptText({
        title: 'Save search',
        label: 'Name',
        confirmLabel: 'Save',
        async onSubmit(name) {
          const id = await createSavedSearch(
            services,
            listId,
            name,
            conditionSet,
          );
          applySearch({ ...conditionSet, id, listId, name });
        },
      });
      if (savedName !== null) {
        showToast(`Saved “${savedName.trim()}”`);
      }
      return savedName !== null;
    },

    /** Resolves to whether the search was updated. */
    async updateSearch(
      search: SavedSearch,
      conditionSet: ConditionSet,
    ): Promise<boolean> {
      const isUpdated = await runAction(
        () => updateSavedSearch(services, search.id, conditionSet),
        `Updated “${search.name}”`,
      );
      if (isUpdated) {
        applySearch({ ...search, ...conditionSet });
      }
      return isUpdated;
    },

    renameSearch(search: SavedSearch): void {
      promptText({
        title: 'Rename search',
        label: 'Name',
        initialValue: search.name,
        confirmLabel: 'Rename',
        onSubmit: name => renameSavedSearch(services, search.id, name),
      });
    },

    deleteSearch(search: SavedSearch): void {
      runAction(
        () => deleteSavedSearch(services, search.id),
        `Deleted “${search.name}”`,
      );
    },
  };
}
