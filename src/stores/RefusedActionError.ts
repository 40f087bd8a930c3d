/** An action that a rule forbids, as opposed to one that failed. */
export class RefusedActionError extends Error {
  constructor(
    message: string,
    readonly userMessage: string,
  ) {
    super(message);
    this.name = 'RefusedActionError';
  }
}
