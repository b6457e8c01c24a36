/** Lets the next write of `database` run, and keeps it pending until the returned function is called. */
export const suspendAfterWrite = (database) => {
  const { runAsync } = database;
  let resumeWrite;
  const resumption = new Promise((resolve) => {
    resumeWrite = resolve;
  });
  database.runAsync = async (...parameters) => {
    const result = await runAsync(...parameters);
    await resumption;
    return result;
  };
  return resumeWrite;
};
