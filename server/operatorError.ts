/** A problem that the operator can fix. Its message is printed alone, with no stack. */
export class OperatorError extends Error {}
