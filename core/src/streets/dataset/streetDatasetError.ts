export type StreetDatasetErrorReason = 'corrupt' | 'unsupported_version';

export class StreetDatasetError extends Error {
  readonly reason: StreetDatasetErrorReason;

  constructor(reason: StreetDatasetErrorReason, message: string) {
    super(message);
    this.name = 'StreetDatasetError';
    this.reason = reason;
  }
}

export function createCorruptDatasetError(detail: string): StreetDatasetError {
  return new StreetDatasetError('corrupt', `Street dataset is corrupt: ${detail}`);
}
