import type { PackError } from '@/domain/packsStatus';

/** A failure that a retry cannot fix. */
export class PackFailure extends Error {
  constructor(
    readonly packError: PackError,
    message: string,
  ) {
    super(message);
    this.name = 'PackFailure';
  }
}
