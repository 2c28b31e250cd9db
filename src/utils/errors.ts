export const DELETE_FAILURE_MESSAGE = 'This could not be deleted. Please try again.';

/** A refusal with a cause that the owner can act on. `message` is for developers, `userMessage` for the screen. */
export class RuleError extends Error {
  constructor(
    message: string,
    readonly userMessage: string,
  ) {
    super(message);
  }
}

export function getUserMessage(error: unknown, fallbackMessage: string): string {
  return error instanceof RuleError ? error.userMessage : fallbackMessage;
}
