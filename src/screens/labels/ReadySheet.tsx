import { useState } from 'react';
import { View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { Banner, Button, Row, Section, Sheet, Text } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { useTask } from '../../hooks/useTask';
import type { OutputFile } from '../../usecases/export/exportFiles';
import {
  LabelJob,
  printPdf,
  sharePdf,
} from '../../usecases/labels/GenerateLabelsUseCase';
import { describeLabelCount, summarizeProblems } from './describeLabels';
import { OutputButtons, useButtonRowStyles } from './OutputButtons';

export interface ReadyPdf {
  job: LabelJob;
  file: OutputFile;
}

interface ReadySheetProps {
  pdf: ReadyPdf;
  visible: boolean;
  /** Called when the PDF was shared, or when the user confirmed that it printed. */
  onUsed(): void;
  onClose(): void;
}

/** The report of a generated PDF, with Share and Print. */
export function ReadySheet({ pdf, visible, onUsed, onClose }: ReadySheetProps) {
  const { job, file } = pdf;
  const styles = useButtonRowStyles();
  const services = useServices();
  const { locale } = services.adapters;
  const task = useTask();
  // Android reports a cancelled print sheet as printed, and no system reports a jam, so the user is asked.
  const [isConfirming, setIsConfirming] = useState(false);

  async function shareFile() {
    if (await task.run(() => sharePdf(services, file))) {
      onUsed();
    }
  }

  async function printFile() {
    if (await task.run(() => printPdf(services, file))) {
      setIsConfirming(true);
    }
  }

  const footer = isConfirming ? (
    <>
      <Text weight="medium" align="center" aria-live="polite">
        Did the labels print?
      </Text>
      <View style={styles.row}>
        <Button
          variant="tinted"
          label="Not yet"
          onPress={() => setIsConfirming(false)}
          style={styles.button}
        />
        <Button
          label="Yes, they printed"
          onPress={onUsed}
          style={styles.button}
        />
      </View>
    </>
  ) : (
    <OutputButtons onShare={shareFile} onPrint={printFile} />
  );

  return (
    <Sheet
      visible={visible}
      title="Your PDF is ready"
      width={460}
      onClose={onClose}
      footer={footer}
    >
      <Section>
        <Row
          variant="prominent"
          leading={<IconTile icon="file-pdf-box" />}
          title={describeLabelCount(job.plan, job.startPosition, locale)}
          subtitle={`${job.plan.layout.labelCount} per sheet · starting at ${job.startPosition}`}
        />
        {summarizeProblems(job.plan, locale).map(({ kind, summary }) => (
          <Row
            key={kind}
            icon="alert-outline"
            iconColor="warning"
            title={summary}
          />
        ))}
      </Section>
      <Banner
        tone="info"
        icon="printer-outline"
        title="Print at 100%"
        message="Choose US Letter, single-sided, and turn off “Fit to page”, or the text will miss the labels."
      />
    </Sheet>
  );
}
