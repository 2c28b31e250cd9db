/**
 * Runs `write` with its first SQL statement failing, then its second, and so on until it succeeds.
 * Calls `verifyFailure` after each rejection, and resolves to the number of rejections.
 */
export async function failEachStatement({ connection }, write, verifyFailure) {
  for (let failingIndex = 0; ; failingIndex += 1) {
    let statementIndex = 0;
    connection.onStatement = () => {
      if (statementIndex++ === failingIndex) throw new Error('Injected failure');
    };
    const error = await write().then(
      () => null,
      (reason) => reason,
    );
    connection.onStatement = () => undefined;
    if (error === null) return failingIndex;
    if (error.message !== 'Injected failure') throw error;
    await verifyFailure();
  }
}
