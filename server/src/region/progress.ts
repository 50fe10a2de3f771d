/** `fraction` is from 0 to 1, and omitted for a step that cannot be measured. */
export type ProgressReporter = (stepName: string, fraction?: number) => void;

const PRINT_INTERVAL_MS = 5000;

/** Prints a line when a step starts, and its percentage at intervals. */
export function createProgressPrinter(): ProgressReporter {
  let printedStepName = '';
  let printedAtMs = 0;
  return (stepName, fraction = 0) => {
    const isNewStep = stepName !== printedStepName;
    if (!isNewStep && performance.now() - printedAtMs < PRINT_INTERVAL_MS) return;
    console.log(isNewStep ? stepName : `  ${Math.floor(fraction * 100)} %`);
    printedStepName = stepName;
    printedAtMs = performance.now();
  };
}
