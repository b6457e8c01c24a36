import { t } from '@lingui/core/macro';
import { SortDirection, SortField } from '../../domain/history';

const { ASCENDING, DESCENDING } = SortDirection;

/** Returns each SortField's name and directions. `summary` describes the order on its own. */
export const getSortOptions = () => ({
  [SortField.DATE]: {
    name: t`Date`,
    directions: {
      [DESCENDING]: { label: t`Newest`, summary: t`Newest first` },
      [ASCENDING]: { label: t`Oldest`, summary: t`Oldest first` },
    },
  },
  [SortField.NAME]: {
    name: t`Name`,
    directions: {
      [ASCENDING]: { label: t`A–Z`, summary: t`Name A–Z` },
      [DESCENDING]: { label: t`Z–A`, summary: t`Name Z–A` },
    },
  },
  [SortField.TOTAL_WEIGHT]: {
    name: t`Total weight`,
    directions: {
      [DESCENDING]: {
        label: t({ message: 'Most', context: 'total weight' }),
        summary: t`Most weight`,
      },
      [ASCENDING]: {
        label: t({ message: 'Least', context: 'total weight' }),
        summary: t`Least weight`,
      },
    },
  },
  [SortField.BITE_COUNT]: {
    name: t`Bites`,
    directions: {
      [DESCENDING]: {
        label: t({ message: 'Most', context: 'number of bites' }),
        summary: t`Most bites`,
      },
      [ASCENDING]: {
        label: t({ message: 'Fewest', context: 'number of bites' }),
        summary: t`Fewest bites`,
      },
    },
  },
  [SortField.BIGGEST_FISH]: {
    name: t`Biggest fish`,
    directions: {
      [DESCENDING]: { label: t`Heaviest`, summary: t`Heaviest fish` },
      [ASCENDING]: { label: t`Lightest`, summary: t`Lightest fish` },
    },
  },
});
