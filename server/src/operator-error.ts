/** A fault that whoever runs the server can put right. It is printed without a stack trace. */
export class OperatorError extends Error {}

export function messageOf(error: unknown): string {
  if (error instanceof AggregateError) return messageOf(error.errors[0]);
  return String((error as Partial<Error> | undefined)?.message ?? error);
}
