import { Row, Section, Sheet, useOverlay } from '../../components/ui';
import { useLocale } from '../../context/ServicesContext';
import type { CustomField } from '../../domain/customField';
import type { LabelPlan } from '../../formats/labels/LabelPlanner';
import type {
  LabelFormat,
  LabelSettings,
} from '../../formats/labels/labelSettings';
import { AlignmentSheet, describeOffset } from './AlignmentSheet';
import { describeNameFormat, FormatSections } from './FormatSections';
import { StepperRow } from './StepperRow';
import type { ChangeSettings } from './useLabelSettings';

interface OptionSectionsProps {
  fields: CustomField[];
  plan: LabelPlan | undefined;
  settings: LabelSettings;
  startPosition: number;
  /** Shows the name and address options in place, not in a sheet. */
  isExpanded: boolean;
  onChangeSettings: ChangeSettings;
  onSelectStart(position: number): void;
}

export function OptionSections({
  fields,
  plan,
  settings: { format, offset },
  startPosition,
  isExpanded,
  onChangeSettings,
  onSelectStart,
}: OptionSectionsProps) {
  const locale = useLocale();
  const formatSheet = useOverlay();
  const alignmentSheet = useOverlay();
  const formatSections = (
    <FormatSections
      fields={fields}
      format={format}
      onChange={(changes: Partial<LabelFormat>) =>
        onChangeSettings({ format: { ...format, ...changes } })
      }
    />
  );
  return (
    <>
      {isExpanded && formatSections}
      <Section>
        {!isExpanded && (
          <Row
            variant="field"
            title="Name and address"
            value={describeNameFormat(fields, format)}
            hasChevron
            {...formatSheet.triggerProps}
          />
        )}
        <StepperRow
          title="Start at label"
          value={String(startPosition)}
          steps={[
            {
              label: 'Start one label earlier',
              icon: 'minus',
              isDisabled: startPosition === 1,
              onPress: () => onSelectStart(startPosition - 1),
            },
            {
              label: 'Start one label later',
              icon: 'plus',
              isDisabled: startPosition === format.labelsPerSheet,
              onPress: () => onSelectStart(startPosition + 1),
            },
          ]}
        />
        <Row
          variant="field"
          title="Printer alignment"
          value={describeOffset(offset, locale) || 'Test page'}
          hasChevron
          {...alignmentSheet.triggerProps}
        />
      </Section>
      {!isExpanded && (
        <Sheet title="Name and address" {...formatSheet.overlayProps}>
          {formatSections}
        </Sheet>
      )}
      {plan && (
        <AlignmentSheet
          overlay={alignmentSheet}
          plan={plan}
          offset={offset}
          onChange={nextOffset => onChangeSettings({ offset: nextOffset })}
        />
      )}
    </>
  );
}
