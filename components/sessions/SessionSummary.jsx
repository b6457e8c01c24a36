import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../config/theme';
import { formatSessionDates } from '../../domain/sessions';
import { joinDetails } from '../../domain/text';
import { getElapsedMinutes } from '../../domain/time';
import { formatMinutes } from '../../domain/timeFormats';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import HeaderBackground from '../artwork/HeaderBackground';
import AppText from '../common/AppText';
import SessionTotals from './SessionTotals';

/**
 * Displays the scrolling part of the session detail header, below `SessionToolbar`.
 * @param {object} session - A completed session.
 * @param {object} totals - From `getSessionLog`.
 */
const SessionSummary = ({ session, totals }) => {
  const { top } = useSafeAreaInsets();
  const isNarrow = useIsNarrowWindow();
  const { name, location, swim, startAt, endAt, hasKnownLength } = session;
  const details = [
    joinDetails([location, swim]),
    joinDetails([
      formatSessionDates(session),
      hasKnownLength && formatMinutes(getElapsedMinutes(startAt, endAt)),
    ]),
  ];

  return (
    <HeaderBackground contourOffset={top + sizes.touchTarget} style={styles.summary}>
      <View style={styles.texts}>
        <AppText variant="headline" color="onHeader" role="heading">
          {name}
        </AppText>
        <AppText variant="bodySmall" color="onHeaderMuted">
          {isNarrow ? details.join('\n') : joinDetails(details)}
        </AppText>
      </View>
      <SessionTotals totals={totals} variant="header" />
    </HeaderBackground>
  );
};

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  texts: { gap: 2 },
});

export default SessionSummary;
