/** No reply came from the API: there is no network, the request timed out or a proxy answered. */
export class ServerUnreachableError extends Error {
  constructor(cause?: unknown) {
    super('The API did not reply', { cause });
    this.name = 'ServerUnreachableError';
  }
}
