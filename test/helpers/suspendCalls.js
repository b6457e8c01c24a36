/** Keeps calls of an adapter's method pending until the returned function resumes them. */
export const suspendCalls = (adapter, methodName) => {
  const method = adapter[methodName];
  let resumeCalls;
  const resumption = new Promise((resolve) => {
    resumeCalls = resolve;
  });
  adapter[methodName] = async (...parameters) => {
    await resumption;
    return method(...parameters);
  };
  return resumeCalls;
};
