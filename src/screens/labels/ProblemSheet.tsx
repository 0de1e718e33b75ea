import { useRef, useState } from 'react';
import {
  Row,
  Section,
  Sheet,
  Text,
  type OverlayController,
} from '../../components/ui';
import { useLocale } from '../../context/ServicesContext';
import { formatNumber } from '../../domain/locale';
import type {
  LabelProblem,
  ProblemKind,
} from '../../formats/labels/LabelPlanner';

/** The sheet's body is not virtualized, so it grows by this many rows. */
const PAGE_SIZE = 50;

const TEXTS: Record<ProblemKind, { title: string; message: string }> = {
  skipped: {
    title: 'No address',
    message: 'These contacts get no label. Tap one to add an address.',
  },
  unprintable: {
    title: 'Letters that can’t print',
    message:
      'Labels print Latin, Greek and Cyrillic letters. Anything else prints as a box. Tap a contact to change the spelling.',
  },
  truncated: {
    title: 'Cut short to fit',
    message:
      'These lines are too long even at 7 pt. Tap a contact to shorten them, or choose a larger label.',
  },
};

interface ProblemSheetProps {
  kind: ProblemKind;
  problems: LabelProblem[];
  overlay: OverlayController;
  onEdit(contactId: string): void;
}

/** Lists the contacts with one kind of problem by name. */
export function ProblemSheet({
  kind,
  problems,
  overlay,
  onEdit,
}: ProblemSheetProps) {
  const locale = useLocale();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hiddenCount = problems.length - visibleCount;
  const pressedIdRef = useRef<string | null>(null);

  // iOS presents the editor only after the sheet has been dismissed.
  function openPressedContact() {
    const contactId = pressedIdRef.current;
    pressedIdRef.current = null;
    if (contactId !== null) {
      onEdit(contactId);
    }
  }

  return (
    <Sheet
      visible={overlay.visible}
      title={TEXTS[kind].title}
      width={460}
      onClose={overlay.close}
      onDismissed={openPressedContact}
    >
      <Text color="secondary">{TEXTS[kind].message}</Text>
      <Section>
        {problems.slice(0, visibleCount).map(({ contactId, name, detail }) => (
          <Row
            key={contactId}
            title={name}
            subtitle={detail}
            hasChevron
            onPress={() => {
              pressedIdRef.current = contactId;
              overlay.close();
            }}
          />
        ))}
        {hiddenCount > 0 && (
          <Row
            variant="action"
            title="Show more"
            value={`${formatNumber(hiddenCount, locale)} left`}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </Section>
    </Sheet>
  );
}
