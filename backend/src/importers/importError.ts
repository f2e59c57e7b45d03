/** A fault in the operator's input. The message names the cause and needs no stack trace. */
export class ImportError extends Error {
  override readonly name = 'ImportError';
}
