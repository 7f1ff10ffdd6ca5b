/** A failure that the operator can correct. Entry points print its message without a stack trace. */
export class StartupError extends Error {}

export async function runEntryPoint(startProcess: () => Promise<void>): Promise<void> {
  try {
    await startProcess();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
