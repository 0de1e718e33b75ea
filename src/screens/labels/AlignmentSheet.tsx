import {
  Button,
  Section,
  Sheet,
  Text,
  type OverlayController,
} from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { formatNumber, Locale } from '../../domain/locale';
import type { LabelPlan } from '../../formats/labels/LabelPlanner';
import { MAX_OFFSET_MM, PrintOffset } from '../../formats/labels/labelSettings';
import { useTask } from '../../hooks/useTask';
import {
  generateAlignmentPdf,
  printPdf,
  sharePdf,
} from '../../usecases/labels/GenerateLabelsUseCase';
import { OutputButtons } from './OutputButtons';
import { StepperRow } from './StepperRow';

const STEP_MM = 0.5;
const AXES = [
  { axis: 'x', title: 'Sideways', directions: ['left', 'right'] },
  { axis: 'y', title: 'Up or down', directions: ['up', 'down'] },
] as const;

function describeDistance(
  distance: number,
  directions: readonly string[],
  locale: Locale,
): string {
  const direction = directions[distance < 0 ? 0 : 1];
  return distance === 0
    ? '0 mm'
    : `${formatNumber(Math.abs(distance), locale)} mm ${direction}`;
}

/** Returns "1 mm right, 0.5 mm up", or an empty string without an offset. */
export function describeOffset(offset: PrintOffset, locale: Locale): string {
  return AXES.filter(({ axis }) => offset[axis] !== 0)
    .map(({ axis, directions }) =>
      describeDistance(offset[axis], directions, locale),
    )
    .join(', ');
}

interface AlignmentSheetProps {
  overlay: OverlayController;
  plan: LabelPlan;
  offset: PrintOffset;
  onChange(offset: PrintOffset): void;
}

export function AlignmentSheet({
  overlay,
  plan,
  offset,
  onChange,
}: AlignmentSheetProps) {
  const services = useServices();
  const task = useTask();
  const sendPage = (send: typeof printPdf) =>
    task.run(async () =>
      send(services, await generateAlignmentPdf(services, plan, offset)),
    );
  const isMoved = offset.x !== 0 || offset.y !== 0;
  return (
    <Sheet
      title="Printer alignment"
      {...overlay.overlayProps}
      headerAction={
        isMoved && (
          <Button
            variant="plain"
            label="Reset"
            onPress={() => onChange({ x: 0, y: 0 })}
          />
        )
      }
      footer={
        <OutputButtons
          printLabel="Print test page"
          onShare={() => sendPage(sharePdf)}
          onPrint={() => sendPage(printPdf)}
        />
      }
    >
      <Text color="secondary">
        Print the test page on plain paper at 100%. Hold it behind a label sheet
        against the light. If the lines miss the label edges, move the print.
      </Text>
      <Section title="Move the print" footer="Remembered for next time.">
        {AXES.map(({ axis, title, directions }) => {
          const createStep = (sign: 1 | -1) => {
            const direction = directions[sign < 0 ? 0 : 1];
            const distance = offset[axis] + sign * STEP_MM;
            return {
              label: `Move ${direction}`,
              icon: `arrow-${direction}` as const,
              isDisabled: Math.abs(distance) > MAX_OFFSET_MM,
              onPress: () => onChange({ ...offset, [axis]: distance }),
            };
          };
          return (
            <StepperRow
              key={axis}
              title={title}
              value={describeDistance(
                offset[axis],
                directions,
                services.adapters.locale,
              )}
              steps={[createStep(-1), createStep(1)]}
            />
          );
        })}
      </Section>
    </Sheet>
  );
}
