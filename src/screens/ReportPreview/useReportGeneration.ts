import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAppStores } from '../../hooks/useAppStores';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import type { ReportOptions } from '../../models/report';
import type { GenerationResult } from '../../stores/ReportGenerationStore';

interface ReportGeneration {
  readonly isGenerating: boolean;
  readonly result: GenerationResult | null;
  readonly generateReport: () => void;
}

/** Generates and then opens the share sheet. Leaving the screen cancels. */
export function useReportGeneration(
  inspectionId: string,
  options: ReportOptions,
): ReportGeneration {
  const navigation = useNavigation();
  const { reportGeneration, reports } = useAppStores();
  const [result, setResult] = useState<GenerationResult | null>(null);

  useEffect(
    () => () => reportGeneration.cancelGeneration(),
    [reportGeneration],
  );

  const { isRunning, runAction } = useSingleFlight(async () => {
    setResult(null);
    const outcome = await reportGeneration.generateReport(
      inspectionId,
      options,
    );
    setResult(outcome);
    if (outcome.status === 'failed') {
      AccessibilityInfo.announceForAccessibility(outcome.userMessage);
    } else if (outcome.status === 'saved' && navigation.isFocused()) {
      void reports.shareReport(outcome.report);
    }
  });

  return { isGenerating: isRunning, result, generateReport: runAction };
}
