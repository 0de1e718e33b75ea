import { useMemo, useState } from 'react';
import {
  Banner,
  Button,
  FieldError,
  Menu,
  Option,
  Screen,
  Section,
  SegmentedControl,
  Text,
  useOverlay,
} from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { findAppliedSearch, hasSameConditions } from '../../domain/conditions';
import type { ListSchema } from '../../domain/list';
import { formatCount } from '../../domain/locale';
import type { ConditionSet } from '../../domain/view';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useViewState } from '../../hooks/useViewState';
import { createDraft, getCondition, isDraftIncomplete } from './conditionDraft';
import { ConditionList } from './ConditionList';
import { describeOtherFilters } from './describeOtherFilters';
import { SuggestedConditions } from './SuggestedConditions';
import { useMatchCount } from './useMatchCount';
import { useSavedSearchActions } from './useSavedSearchActions';

const NO_CONDITIONS: ConditionSet = { match: 'all', conditions: [] };

const MATCH_OPTIONS: Option<ConditionSet['match']>[] = [
  { value: 'all', label: 'All conditions' },
  { value: 'any', label: 'Any condition' },
];

interface AdvancedSearchFormProps {
  schema: ListSchema;
  /** As in the route's parameters. */
  savedSearchId: string | null | undefined;
  onCancel(): void;
}

export function AdvancedSearchForm({
  schema,
  savedSearchId,
  onCancel,
}: AdvancedSearchFormProps) {
  const { locale } = useServices().adapters;
  const [view, changeView] = useViewState(schema.list.id);
  const { saveSearch, updateSearch } = useSavedSearchActions(schema.list.id);
  const saveMenu = useOverlay();

  const opensCurrentSearch = savedSearchId === undefined;
  const [editedSearchId] = useState(
    opensCurrentSearch ? findAppliedSearch(schema, view)?.id : savedSearchId,
  );
  const editedSearch = schema.savedSearches.find(
    search => search.id === editedSearchId,
  );
  const [initialSet] = useState(
    (opensCurrentSearch ? view.advancedSearch : editedSearch) ?? NO_CONDITIONS,
  );
  const [match, setMatch] = useState(initialSet.match);
  const [drafts, setDrafts] = useState(() =>
    initialSet.conditions.map(createDraft),
  );
  const [isValidated, setIsValidated] = useState(false);

  // A row that still lacks its value is left out of the count, and blocks Show and Save.
  const conditionSet = useMemo(
    () => ({
      match,
      conditions: drafts
        .filter(draft => !isDraftIncomplete(schema, draft))
        .map(getCondition),
    }),
    [schema, match, drafts],
  );
  const isComplete = conditionSet.conditions.length === drafts.length;
  const matchCount = useMatchCount(schema, view, conditionSet);
  const otherFilters = describeOtherFilters(schema, view);
  const closeScreen = useDiscardConfirmation(
    !hasSameConditions(conditionSet, initialSet),
  );

  function validateDrafts(): boolean {
    setIsValidated(!isComplete);
    return isComplete;
  }

  function showMatches() {
    if (validateDrafts()) {
      changeView({
        advancedSearch: drafts.length > 0 ? conditionSet : null,
        savedSearchId:
          editedSearch && hasSameConditions(editedSearch, conditionSet)
            ? editedSearch.id
            : null,
      });
      closeScreen();
    }
  }

  async function closeIfSaved(save: Promise<boolean>) {
    if (await save) {
      closeScreen();
    }
  }

  function startSave() {
    if (!validateDrafts()) {
      return;
    }
    if (editedSearch) {
      saveMenu.open();
    } else {
      closeIfSaved(saveSearch(conditionSet));
    }
  }

  return (
    <Screen
      title="Advanced search"
      dialogSize="medium"
      onCancel={onCancel}
      actions={
        <Button
          ref={saveMenu.triggerProps.ref}
          variant="plain"
          label="Save"
          isDisabled={drafts.length === 0}
          onPress={startSave}
        />
      }
      footer={
        <>
          {isValidated && !isComplete && (
            <FieldError message="A condition still needs a value." />
          )}
          {otherFilters && (
            <Text
              variant="caption"
              color="muted"
              align="center"
              numberOfLines={2}
            >
              {otherFilters}
            </Text>
          )}
          <Button
            size="large"
            label={`Show ${
              matchCount === undefined
                ? 'contacts'
                : formatCount(matchCount, locale, 'contact')
            }`}
            onPress={showMatches}
          />
        </>
      }
    >
      {editedSearch && (
        <Banner
          tone="neutral"
          icon="bookmark-outline"
          title={editedSearch.name}
        />
      )}
      <Section title="Find contacts that match" isPlain>
        <SegmentedControl
          label="Match"
          options={MATCH_OPTIONS}
          value={match}
          onChange={setMatch}
        />
      </Section>
      <ConditionList
        schema={schema}
        match={match}
        drafts={drafts}
        isValidated={isValidated}
        onChange={newDrafts => {
          setDrafts(newDrafts);
          setIsValidated(isValidated && newDrafts.length <= drafts.length);
        }}
      />
      {drafts.length === 0 && (
        <SuggestedConditions
          onSelect={condition => setDrafts([createDraft(condition)])}
        />
      )}
      {editedSearch && (
        <Menu
          title="Save search"
          items={[
            {
              label: `Update “${editedSearch.name}”`,
              icon: 'content-save-outline',
              onPress: () =>
                closeIfSaved(updateSearch(editedSearch, conditionSet)),
            },
            {
              label: 'Save as new search',
              icon: 'bookmark-plus-outline',
              onPress: () => closeIfSaved(saveSearch(conditionSet)),
            },
          ]}
          {...saveMenu.overlayProps}
        />
      )}
    </Screen>
  );
}
