import { SetupError } from '@askyonder/server/setupError';

/** Ends with one short message, and no stack, when the fault is in the set-up. */
export async function runCommand<Result>(command: () => Promise<Result>) {
  try {
    return await command();
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
