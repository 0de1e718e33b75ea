import { useState } from 'react';
import { Row, Section } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import {
  assignPreferredMethods,
  DraftMethod,
  preferMethod,
} from '../../domain/contactEdit';
import type { ContactErrors } from '../../domain/contactValidation';
import { createMethodContent, MethodKind } from '../../domain/method';
import { METHOD_KIND_NAMES, suggestLabel } from '../../domain/methodLabels';
import { ErrorAnchor } from './ErrorAnchor';
import { MethodRow } from './MethodRow';
import type { ChangeDraft } from './useDraft';

interface MethodSectionProps {
  kind: MethodKind;
  /** The draft's methods of every kind. */
  methods: DraftMethod[];
  changeDraft: ChangeDraft;
  errors: ContactErrors;
  wasRefused: boolean;
}

/** The rows of one kind of method, and the row that adds one. */
export function MethodSection({
  kind,
  methods,
  changeDraft,
  errors,
  wasRefused,
}: MethodSectionProps) {
  const { createId } = useServices();
  const [addedId, setAddedId] = useState<string>();
  const kindName = METHOD_KIND_NAMES[kind];
  const kindMethods = methods.filter(method => method.kind === kind);

  function changeMethods(update: (current: DraftMethod[]) => DraftMethod[]) {
    changeDraft(draft => ({
      methods: assignPreferredMethods(update(draft.methods)),
    }));
  }

  function addMethod() {
    const id = createId();
    const label = suggestLabel(kind, methods);
    setAddedId(id);
    changeMethods(current => [
      ...current,
      { ...createMethodContent(kind, { label }), id },
    ]);
  }

  return (
    <Section title={kindMethods.length > 0 ? kindName : undefined}>
      {kindMethods.map((method, index) => (
        <ErrorAnchor key={method.id} errorKey={method.id}>
          <MethodRow
            method={method}
            name={index === 0 ? kindName : `${kindName} ${index + 1}`}
            shouldAutoFocus={method.id === addedId}
            error={errors[method.id]}
            wasRefused={wasRefused}
            onChange={changes =>
              changeMethods(current =>
                current.map(other =>
                  other.id === method.id ? { ...other, ...changes } : other,
                ),
              )
            }
            onPrefer={() =>
              changeMethods(current => preferMethod(current, method))
            }
            onRemove={() =>
              changeMethods(current =>
                current.filter(other => other.id !== method.id),
              )
            }
          />
        </ErrorAnchor>
      ))}
      <Row
        variant="action"
        icon="plus"
        title={`Add ${kindName.toLowerCase()}`}
        onPress={addMethod}
      />
    </Section>
  );
}
