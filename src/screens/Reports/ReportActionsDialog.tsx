import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { ButtonRow } from '../../components/ButtonRow';
import { Dialog } from '../../components/Dialog';
import { DialogChoice } from '../../components/DialogChoice';
import {
  describeReportSize,
  SEND_TODAY_ADVICE,
} from '../../components/reportTexts';
import { useAppStores } from '../../hooks/useAppStores';
import type { Report } from '../../models/report';
import { userMessages } from '../../stores/userMessages';
import { useReportTitle } from './useReportTitle';

interface ReportActionsDialogProps {
  readonly report: Report;
  readonly onClose: () => void;
}

/**
 * Stays mounted from the first tap to the last: iOS cannot present the share
 * sheet, the print panel or another dialog while this one is closing.
 */
export const ReportActionsDialog = observer(function ReportActionsDialog({
  report,
  onClose,
}: ReportActionsDialogProps): ReactElement {
  const { reports } = useAppStores();
  const title = useReportTitle(report);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const isMissing = reports.isFileMissing(report);

  if (isConfirmingDeletion || isMissing) {
    return (
      <Dialog
        icon={isMissing ? 'alert-circle-outline' : 'trash-outline'}
        tone="error"
        title={isMissing ? userMessages.fileMissing : 'Delete this report?'}
        message={`${isMissing ? 'This PDF is no longer on this phone.' : 'The PDF will be removed from this phone.'} The inspection keeps its photos, so you can generate a new one.`}
        onClose={onClose}
        actions={
          <DialogChoice
            confirmLabel="Delete report"
            isDestructive
            onConfirm={() => reports.deleteReport(report.id).then(onClose)}
            onCancel={onClose}
          />
        }
      />
    );
  }
  return (
    <Dialog
      title={title}
      message={
        reports.isRecent(report)
          ? SEND_TODAY_ADVICE
          : describeReportSize(report)
      }
      onClose={onClose}
      actions={
        <>
          <ActionButton
            label="Share"
            icon="share-outline"
            onPress={() => reports.shareReport(report).then(onClose)}
          />
          <ButtonRow>
            <ActionButton
              label="Print"
              icon="print-outline"
              appearance="outline"
              onPress={() => reports.printReport(report).then(onClose)}
            />
            <ActionButton
              label="Delete"
              icon="trash-outline"
              appearance="dangerOutline"
              onPress={() => setIsConfirmingDeletion(true)}
            />
          </ButtonRow>
          <ActionButton
            label="Close"
            appearance="plain"
            isCompact
            onPress={onClose}
          />
        </>
      }
    />
  );
});
