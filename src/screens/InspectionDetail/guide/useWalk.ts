import { useState } from 'react';

interface Walk<Step> {
  /** The first step that is neither done nor skipped. */
  readonly nextStep: Step | undefined;
  /** The number of steps that are skipped and still not done. */
  readonly skippedCount: number;
  readonly skipNextStep: () => void;
  readonly revisitSkippedSteps: () => void;
}

/** Leads through `openSteps` in order. Skips last until the screen closes. */
export function useWalk<Step extends { readonly id: string }>(
  openSteps: readonly Step[],
): Walk<Step> {
  const [skippedIds, setSkippedIds] = useState<readonly string[]>([]);
  const remainingSteps = openSteps.filter(({ id }) => !skippedIds.includes(id));
  const [nextStep] = remainingSteps;
  return {
    nextStep,
    skippedCount: openSteps.length - remainingSteps.length,
    skipNextStep: () => nextStep && setSkippedIds([...skippedIds, nextStep.id]),
    revisitSkippedSteps: () => setSkippedIds([]),
  };
}
