import {
  applyPickedTime,
  convertPhoneLocalMs,
  getCalendarDate,
  getPickerTime,
} from '../../domain/zonedTime';
import { parseTime, parseZonedTime } from '../helpers/factories';

const LONDON_TIME = { time: parseTime('2026-07-31 23:20+01:00'), utcOffsetMin: 60 };

describe('getCalendarDate', () => {
  it('returns the date at the lake when the phone’s zone has already passed midnight', () => {
    expect(getCalendarDate(LONDON_TIME)).toBe('2026-07-31');
  });
});

describe('convertPhoneLocalMs', () => {
  it.each([
    ['2026-03-29 01:30', 60],
    ['2026-03-29 03:30', 120],
    ['2026-10-25 01:30', 120],
    ['2026-10-25 03:30', 60],
  ])('gives %s, beside a DST change, the offset %i', (text, utcOffsetMin) => {
    expect(convertPhoneLocalMs(parseTime(`${text}Z`))).toEqual({
      time: parseTime(text),
      utcOffsetMin,
    });
  });
});

describe('getPickerTime', () => {
  it('makes the picker show the time at the lake when the phone is in another zone', () => {
    expect(getPickerTime(LONDON_TIME)).toBe(parseTime('2026-07-31 23:20'));
  });
});

describe('applyPickedTime', () => {
  it.each([
    ['2026-06-01 10:00:37', '2026-06-01 10:00'],
    ['2026-10-25 02:30+01:00', '2026-10-25 02:30+02:00'],
  ])('keeps %s when the picker reports %s', (currentTime, pickedTime) => {
    expect(applyPickedTime(parseZonedTime(currentTime), parseTime(pickedTime))).toEqual(
      parseZonedTime(currentTime),
    );
  });

  it('drops the seconds when the minute has changed', () => {
    const zonedTime = applyPickedTime(
      parseZonedTime('2026-06-01 10:00:37'),
      parseTime('2026-06-01 10:05:37'),
    );

    expect(zonedTime.time).toBe(parseTime('2026-06-01 10:05:00'));
  });

  it('takes the phone’s offset at the picked time when the stored offset is the phone’s', () => {
    const zonedTime = applyPickedTime(
      parseZonedTime('2026-06-01 10:00'),
      parseTime('2026-01-15 10:00'),
    );

    expect(zonedTime).toEqual({ time: parseTime('2026-01-15 10:00+01:00'), utcOffsetMin: 60 });
  });

  it('keeps the stored offset when the phone is in another zone', () => {
    const zonedTime = applyPickedTime(LONDON_TIME, parseTime('2026-07-31 22:00'));

    expect(zonedTime).toEqual({ time: parseTime('2026-07-31 22:00+01:00'), utcOffsetMin: 60 });
  });
});
