import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Row, Section, Text, useOverlay } from '../../components/ui';
import { useLocale } from '../../context/ServicesContext';
import type { LabelPlan, ProblemKind } from '../../formats/labels/LabelPlanner';
import { summarizeProblems } from './describeLabels';
import { ProblemSheet } from './ProblemSheet';

interface ProblemSectionProps {
  listId: string;
  plan: LabelPlan;
}

/** One row for each kind of problem, which opens the list of its contacts. */
export function ProblemSection({ listId, plan }: ProblemSectionProps) {
  const navigation = useNavigation();
  const locale = useLocale();
  const sheet = useOverlay();
  const [listedKind, setListedKind] = useState<ProblemKind>('skipped');
  const summaries = summarizeProblems(plan, locale);
  if (summaries.length === 0) {
    return null;
  }
  return (
    <>
      <Section>
        {summaries.map(({ kind, summary }) => (
          <Row
            key={kind}
            icon="alert-outline"
            iconColor="warning"
            title={summary}
            value={
              <Text color="accent" weight="medium">
                Review
              </Text>
            }
            onPress={() => {
              setListedKind(kind);
              sheet.open();
            }}
          />
        ))}
      </Section>
      <ProblemSheet
        kind={listedKind}
        problems={plan.problems[listedKind]}
        overlay={sheet}
        onEdit={contactId =>
          navigation.navigate('ContactEditor', { listId, contactId })
        }
      />
    </>
  );
}
