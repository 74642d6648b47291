import { ProviderError } from '../http';

/** Runs `decode`, and reports a decoder's exception as an invalid response of `provider`. */
export async function decodeImage<Result>(
  provider: string,
  decode: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await decode();
  } catch (error) {
    if (error instanceof ProviderError) throw error;
    const message = `${provider} sent an unreadable image: ${String(error)}`;
    throw new ProviderError('invalid_response', message);
  }
}
