const combineDateAndTime = (dateSource, timeSource) => {
  const time = new Date(timeSource);
  return new Date(dateSource).setHours(time.getHours(), time.getMinutes(), 0, 0);
};

/** Returns `value` with the part that `mode` edits (date, time or both) taken from `pickedTime`. */
export const mergePickedTime = (mode, value, pickedTime) => {
  switch (mode) {
    case 'date':
      return combineDateAndTime(pickedTime, value);
    case 'time':
      return combineDateAndTime(value, pickedTime);
    default:
      return pickedTime;
  }
};
