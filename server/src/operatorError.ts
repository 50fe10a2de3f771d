/** A failure that the operator can correct. Its message is printed as one line, without a stack trace. */
export class OperatorError extends Error {}

/** Runs the main function of a process, and exits with status 1 if it fails. */
export function runMain(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  });
}
