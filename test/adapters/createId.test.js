import { createId } from '../../adapters/createId';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'ffffffff-ffff-4cc3-98c4-dc0c0c07398f' }));

describe('createId', () => {
  it('returns the version 7 UUID of the example in RFC 9562', () => {
    jest.spyOn(Date, 'now').mockReturnValueOnce(Date.parse('2022-02-22T19:22:22Z'));

    expect(createId()).toBe('017f22e2-79b0-7cc3-98c4-dc0c0c07398f');
  });
});
