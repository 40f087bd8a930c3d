import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { Notice } from '../../components/Notice';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScrollingContent } from '../../components/ScrollingContent';
import { useOpenedInspection } from '../../hooks/useOpenedInspection';
import { DEFAULT_REPORT_OPTIONS } from '../../models/report';
import type { StackScreenProps } from '../../navigation/routes';
import { userMessages } from '../../stores/userMessages';
import { GenerationProgress } from './GenerationProgress';
import { NothingToReportPage } from './NothingToReportPage';
import { PageMiniatures } from './PageMiniatures';
import { PreviewSummary } from './PreviewSummary';
import { ReportOptionsCard } from './ReportOptionsCard';
import { ReportSavedPage } from './ReportSavedPage';
import { useReportGeneration } from './useReportGeneration';
import { useReportPreview } from './useReportPreview';

export const ReportPreviewScreen = observer(function ReportPreviewScreen({
  route,
}: StackScreenProps<'ReportPreview'>): ReactElement {
  const { inspectionId } = route.params;
  const opened = useOpenedInspection(inspectionId);
  const [options, setOptions] = useState(DEFAULT_REPORT_OPTIONS);
  const preview = useReportPreview(inspectionId, options);
  const { isGenerating, result, generateReport } = useReportGeneration(
    inspectionId,
    options,
  );

  if (!opened) {
    return <ScreenFrame />;
  }
  const { inspection, baselinePhotos } = opened;
  if (result?.status === 'saved') {
    return <ReportSavedPage report={result.report} />;
  }
  if (inspection.photoIds.length === 0) {
    return (
      <NothingToReportPage
        title={userMessages.noPhotos}
        message="A report has a cover, then a page for each photo with the time it was taken."
      />
    );
  }
  if (preview?.pages.length === 0) {
    return (
      <NothingToReportPage
        title="Every photo file is missing"
        message="A report needs at least one photo that is still on this phone."
      />
    );
  }

  const footer = isGenerating ? (
    <GenerationProgress />
  ) : (
    <>
      {result?.status === 'failed' && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          title={result.userMessage}
        />
      )}
      <ActionButton
        label="Generate"
        hasPressDelay
        icon="share-outline"
        onPress={generateReport}
      />
    </>
  );
  return (
    <ScreenFrame footer={footer}>
      <ScrollingContent>
        <PageMiniatures
          title={inspection.title}
          pages={preview?.pages ?? []}
          includeCaptions={options.includeCaptions}
        />
        {preview && <PreviewSummary preview={preview} />}
        <ReportOptionsCard
          options={options}
          hasTips={inspection.type !== 'general'}
          hasBaseline={baselinePhotos.length > 0}
          onChange={(change) => setOptions({ ...options, ...change })}
          isDisabled={isGenerating}
        />
      </ScrollingContent>
    </ScreenFrame>
  );
});
