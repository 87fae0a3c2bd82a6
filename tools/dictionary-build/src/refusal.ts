/** A problem that whoever ran the command can put right, so it is shown without a stack trace. */
export class Refusal extends Error {}

export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(error instanceof Refusal ? error.message : error);
    process.exitCode = 1;
  });
}
