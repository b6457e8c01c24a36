import { parseCaptureTime } from '../../domain/photos';

const DateTimeOriginal = '2026:10:09 21:48:05';

describe('parseCaptureTime', () => {
  it('returns the clock reading of the camera', () => {
    expect(parseCaptureTime({ DateTimeOriginal }).localMs).toBe(Date.parse('2026-10-09T21:48:05Z'));
  });

  it.each([
    [120, '+02:00'],
    [-210, '-03:30'],
    [0, '-00:00'],
    [null, '   :  '],
    [null, undefined],
  ])('returns utcOffsetMin %j when OffsetTimeOriginal is %j', (expected, OffsetTimeOriginal) => {
    expect(parseCaptureTime({ DateTimeOriginal, OffsetTimeOriginal }).utcOffsetMin).toBe(expected);
  });

  it.each([null, {}, { DateTimeOriginal: '0000:00:00 00:00:00' }, { DateTimeOriginal: 'today' }])(
    'returns null when the tags are %j',
    (exif) => {
      expect(parseCaptureTime(exif)).toBeNull();
    },
  );
});
