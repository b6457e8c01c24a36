import { SortDirection, SortField } from '../../domain/history';

const { ASCENDING, DESCENDING } = SortDirection;

/** For each SortField, its name and directions. `summary` describes the order on its own. */
export const SORT_OPTIONS = {
  [SortField.DATE]: {
    name: 'Date',
    directions: {
      [DESCENDING]: { label: 'Newest', summary: 'Newest first' },
      [ASCENDING]: { label: 'Oldest', summary: 'Oldest first' },
    },
  },
  [SortField.NAME]: {
    name: 'Name',
    directions: {
      [ASCENDING]: { label: 'A–Z', summary: 'Name A–Z' },
      [DESCENDING]: { label: 'Z–A', summary: 'Name Z–A' },
    },
  },
  [SortField.TOTAL_WEIGHT]: {
    name: 'Total weight',
    directions: {
      [DESCENDING]: { label: 'Most', summary: 'Most weight' },
      [ASCENDING]: { label: 'Least', summary: 'Least weight' },
    },
  },
  [SortField.BITE_COUNT]: {
    name: 'Bites',
    directions: {
      [DESCENDING]: { label: 'Most', summary: 'Most bites' },
      [ASCENDING]: { label: 'Fewest', summary: 'Fewest bites' },
    },
  },
  [SortField.BIGGEST_FISH]: {
    name: 'Biggest fish',
    directions: {
      [DESCENDING]: { label: 'Heaviest', summary: 'Heaviest fish' },
      [ASCENDING]: { label: 'Lightest', summary: 'Lightest fish' },
    },
  },
};
