import { array, boolean, number, object, string } from 'yup';
import { Appearance } from './appearance';
import { DistanceUnit } from './distance';
import { DEFAULT_SORT, EMPTY_FILTERS, HistoryView, SortDirection, SortField } from './history';
import { AUTOMATIC_LANGUAGE, LANGUAGES } from './language';
import { WeightUnit } from './weight';
import { getCalendarDate, getPhoneTime } from './zonedTime';

export const DEFAULT_PREFERENCES = Object.freeze({
  weightUnit: WeightUnit.KILOGRAMS,
  distanceUnit: DistanceUnit.METERS,
  appearance: Appearance.AUTOMATIC,
  language: AUTOMATIC_LANGUAGE,
  historyView: HistoryView.LIST,
  lastFilters: EMPTY_FILTERS,
  lastSort: DEFAULT_SORT,
  lastBackupAt: null,
  backedUpUntil: null,
  backupHintDismissedAt: null,
  leaveOutTime: '07:00',
  repeatsReminders: false,
  savesToLibrary: true,
  cameraBiteId: null,
});

const createEnumSchema = (enumeration) => string().required().oneOf(Object.values(enumeration));

const boundSchema = number().integer().min(0).defined().nullable();
const isValidDate = (value) => !Number.isNaN(new Date(value).getTime());
const timeSchema = number().defined().nullable().test('valid-date', isValidDate);
const calendarDateSchema = string()
  .defined()
  .nullable()
  .matches(/^\d{4}-\d\d-\d\d$/)
  .test('valid-date', isValidDate);

const PREFERENCE_SCHEMAS = {
  weightUnit: createEnumSchema(WeightUnit),
  distanceUnit: createEnumSchema(DistanceUnit),
  appearance: createEnumSchema(Appearance),
  language: string()
    .required()
    .oneOf([AUTOMATIC_LANGUAGE, ...Object.keys(LANGUAGES)]),
  historyView: createEnumSchema(HistoryView),
  lastFilters: object({
    locationKeys: array(string().defined()).required(),
    hasBites: boolean().required(),
    hasPhotos: boolean().required(),
    fromDate: calendarDateSchema,
    toDate: calendarDateSchema,
    minWeightGrams: boundSchema,
    maxWeightGrams: boundSchema,
    minBiteCount: boundSchema,
    maxBiteCount: boundSchema,
  }),
  lastSort: object({
    field: createEnumSchema(SortField),
    direction: createEnumSchema(SortDirection),
  }),
  lastBackupAt: timeSchema,
  backedUpUntil: timeSchema,
  backupHintDismissedAt: timeSchema,
  leaveOutTime: string()
    .required()
    .matches(/^([01]\d|2[0-3]):[0-5]\d$/),
  repeatsReminders: boolean().required(),
  savesToLibrary: boolean().required(),
  cameraBiteId: string().defined().nullable(),
};

/** A JSON reviver. Version 1 stored the dates of the History filter as instants. */
const upgradeFilterDate = (key, value) =>
  ['fromDate', 'toDate'].includes(key) && typeof value === 'number'
    ? getCalendarDate(getPhoneTime(value))
    : value;

/** Returns the preference `name` stored as `json`, or its default when that is null or invalid. */
export const parsePreference = (name, json) => {
  if (json === null) {
    return DEFAULT_PREFERENCES[name];
  }
  try {
    const value = JSON.parse(json, upgradeFilterDate);
    return PREFERENCE_SCHEMAS[name].validateSync(value, { strict: true });
  } catch {
    return DEFAULT_PREFERENCES[name];
  }
};
