import { plural, t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { getElapsedMinutes } from '../../domain/time';
import { formatClockTime, formatMinutes } from '../../domain/timeFormats';
import { getPhoneTime } from '../../domain/zonedTime';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import AppText from '../common/AppText';

const describeRods = (rods, now, clockFormat) => {
  const rodCount = rods.length;
  if (rodCount === 0) {
    return t`No rods are out. Tap Start on a rod first.`;
  }
  const [{ number: rodNumber, castAt }] = rods;
  if (rodCount > 1 || castAt === null) {
    return plural(rodCount, { one: '# rod is out.', other: '# rods are out.' });
  }
  const clockTime = formatClockTime(getPhoneTime(castAt), clockFormat);
  const duration = formatMinutes(getElapsedMinutes(castAt, now));
  return t`Rod ${rodNumber} was cast at ${clockTime}, ${duration} ago.`;
};

/**
 * Displays, below a sheet's title, when one rod was cast or how many are out.
 * @param {object[]} rods - Rods that are out.
 */
const CastSummary = ({ rods }) => {
  const { clockFormat } = useDisplayFormats();
  const text = useCurrentTime((now) => describeRods(rods, now, clockFormat));

  return (
    <AppText variant="bodySmall" color="textMuted" style={styles.summary}>
      {text}
    </AppText>
  );
};

const styles = StyleSheet.create({
  summary: { marginTop: -spacing.xs },
});

export default CastSummary;
