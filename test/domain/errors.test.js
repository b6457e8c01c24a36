import { isStorageFullError, StorageFullError } from '../../domain/errors';

describe('isStorageFullError', () => {
  it.each([
    [true, new StorageFullError('No space left')],
    [true, new Error('Error code 13: database or disk is full')],
    [true, new Error('Call rejected. Caused by: database or disk is full')],
    [false, new Error('disk I/O error')],
  ])('returns %s when the error is %p', (expected, error) => {
    expect(isStorageFullError(error)).toBe(expected);
  });
});
