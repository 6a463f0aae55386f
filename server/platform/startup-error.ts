/** A fault that the operator can mend. Its message is one line that says how. */
export class StartupError extends Error {}

/** Runs a command's main function, printing a StartupError as its one line. */
export async function runCommand(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
