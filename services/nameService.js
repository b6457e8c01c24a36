import { listSpellings, updateName } from '../database/names';
import { buildNameEntries, NameKind } from '../domain/names';

/** Lists and renames the locations, swims, spots, species, baits and hooks of the log. */
export const createNameService = ({ database, writer, preferenceService, reminderService }) => ({
  /** Returns the entries of a NameKind, as described for `buildNameEntries`. */
  listNames: async (kind) => buildNameEntries(kind, await listSpellings(database, kind)),

  /** Renames `entry` everywhere. When another entry already has `newName`, the two become one. */
  renameEntry: (entry, newName) =>
    writer.enqueue(async () => {
      await writer.commitInQueue(() => updateName(database, entry, newName));
      if (entry.kind === NameKind.LOCATION) {
        await preferenceService.renameFilteredLocationInQueue(entry.name, newName);
      }
      if (entry.kind === NameKind.BAIT) {
        // The body of a pending reminder contains the bait.
        await reminderService.syncRemindersInQueue();
      }
    }),
});
