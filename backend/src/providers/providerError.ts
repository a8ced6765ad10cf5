/** `limited` is the provider's quota; `refused` is a fault in our request. */
export type ProviderFault = 'unreachable' | 'limited' | 'refused' | 'key-refused' | 'malformed';

/** Its message is safe to log: it holds no address, key or coordinates. */
export class ProviderError extends Error {
  override readonly name = 'ProviderError';

  constructor(
    readonly fault: ProviderFault,
    message: string,
    /** When a quota opens again, if that is known. */
    readonly retryAt?: number
  ) {
    super(message);
  }
}
