// One JSON value crosses the native boundary much faster than thousands of rows.
const selectFileNames = async (
  database,
  { bites = 'bites', condition = 'TRUE' },
  parameters = [],
) => {
  const row = await database.getFirstAsync(
    `SELECT json_group_array(photo_file_name) AS fileNames FROM (
       SELECT session_id, photo_file_name FROM ${bites} WHERE photo_file_name IS NOT NULL
       UNION ALL
       SELECT session_id, photo_file_name FROM bite_drafts WHERE photo_file_name IS NOT NULL
     ) WHERE ${condition}`,
    parameters,
  );
  return JSON.parse(row.fileNames);
};

/** Returns the photo file names that any bite or draft references. */
export const listReferencedPhotos = (database) => selectFileNames(database, {});

/** Returns the result of `listReferencedPhotos` from the tables, without trusting an index. */
export const scanReferencedPhotos = (database) =>
  selectFileNames(database, { bites: 'bites NOT INDEXED' });

/** Returns the photo file names that the bites and drafts of a session reference. */
export const listSessionPhotos = (database, sessionId) =>
  selectFileNames(database, { condition: 'session_id = ?' }, [sessionId]);
