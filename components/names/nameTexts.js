import { plural, t } from '@lingui/core/macro';
import { NameKind } from '../../domain/names';
import { joinDetails } from '../../domain/text';

/** Returns `{ label, renameTitle, emptyTitle, emptyMessage }` for a NameKind. */
export const getKindTexts = (kind) =>
  ({
    [NameKind.LOCATION]: {
      label: t`Locations`,
      renameTitle: t`Rename location`,
      emptyTitle: t`No locations yet`,
      emptyMessage: t`Start a session, and its location is listed here.`,
    },
    [NameKind.SWIM]: {
      label: t`Swims`,
      renameTitle: t`Rename swim`,
      emptyTitle: t`No swims yet`,
      emptyMessage: t`Give a session a swim, and it’s listed here.`,
    },
    [NameKind.SPOT]: {
      label: t`Spots`,
      renameTitle: t`Rename spot`,
      emptyTitle: t`No spots yet`,
      emptyMessage: t`Give a rod a spot, and it’s listed here.`,
    },
    [NameKind.SPECIES]: {
      label: t({ message: 'Species', context: 'plural' }),
      renameTitle: t`Rename species`,
      emptyTitle: t`No species yet`,
      emptyMessage: t`Log a bite, and its species is listed here.`,
    },
    [NameKind.BAIT]: {
      label: t`Baits`,
      renameTitle: t`Rename bait`,
      emptyTitle: t`No baits yet`,
      emptyMessage: t`Give a rod a bait, and it’s listed here.`,
    },
    [NameKind.HOOK]: {
      label: t`Hooks`,
      renameTitle: t`Rename hook`,
      emptyTitle: t`No hooks yet`,
      emptyMessage: t`Give a rod a hook, and it’s listed here.`,
    },
  })[kind];

/** Formats the counts of an entry as "3 sessions · 12 bites". */
export const formatNameCounts = ({ sessionCount, biteCount }) =>
  joinDetails([
    plural(sessionCount, { one: '# session', other: '# sessions' }),
    plural(biteCount, { one: '# bite', other: '# bites' }),
  ]);
