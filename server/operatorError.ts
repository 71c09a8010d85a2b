/** A problem that the operator can fix. Its message is printed alone, with no stack. */
export class OperatorError extends Error {}

/** An error's message, with the objects that PostgreSQL says are in the way. */
export const explain = ({
  message,
  code,
  detail,
}: Error & { code?: unknown; detail?: string }): string =>
  code === '2BP01' ? `${message}:\n${detail}` : message;
