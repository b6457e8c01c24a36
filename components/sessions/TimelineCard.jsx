import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../config/theme';
import { selectBitesOnRod } from '../../domain/bites';
import { formatCount } from '../../domain/text';
import { formatClockTime, formatWeekday } from '../../domain/timeFormats';
import { listMidnights } from '../../domain/timeline';
import { getEndTime, getStartTime } from '../../domain/zonedTime';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import ChartLabel, { CHART_LABEL_HEIGHT } from '../charts/ChartLabel';
import TimelineChart, { getTimelineX } from '../charts/TimelineChart';
import AppIcon from '../common/AppIcon';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Row from '../common/Row';
import SectionHeading from '../common/SectionHeading';

const LABEL_WIDTH = 42;
const MAX_MIDNIGHT_COUNT = 7;

const Caption = (textProps) => <AppText variant="caption" color="textMuted" {...textProps} />;

const describeTimeline = ({ rods, bites }) =>
  rods
    .map((rod) => `Rod ${rod.number}: ${formatCount(selectBitesOnRod(bites, rod).length, 'bite')}`)
    .join(', ');

/**
 * Displays when each rod had its bites.
 * @param {{session, rods, bites, totals}} log - A completed session, from `getSessionLog`.
 */
const TimelineCard = ({ log }) => {
  const { session, rods } = log;
  const { clockFormat } = useDisplayFormats();
  const { fontScale } = useWindowDimensions();
  const labelWidth = LABEL_WIDTH * fontScale;
  const midnights = listMidnights(session, Math.floor(MAX_MIDNIGHT_COUNT / fontScale));

  return (
    <Card style={styles.card}>
      <SectionHeading title="Timeline" variant="subheading">
        <Row gap="xs" aria-hidden>
          <AppIcon name="ellipse" size={10} color="primary" />
          <Caption style={styles.legendLabel}>Landed</Caption>
          <AppIcon name="radio-button-off" size={11} color="dangerText" />
          <Caption>Lost</Caption>
        </Row>
      </SectionHeading>
      <View accessible role="img" aria-label={describeTimeline(log)}>
        {midnights.length > 0 && (
          <View style={{ marginLeft: labelWidth, minHeight: CHART_LABEL_HEIGHT * fontScale }}>
            {midnights.map((midnight) => (
              <ChartLabel key={midnight.time} x={getTimelineX(midnight.time, session)}>
                {formatWeekday(midnight)}
              </ChartLabel>
            ))}
          </View>
        )}
        <View>
          {rods.map((rod) => (
            <Caption key={rod.id} style={styles.laneLabel}>{`Rod ${rod.number}`}</Caption>
          ))}
          <View style={[StyleSheet.absoluteFill, { left: labelWidth }]}>
            <TimelineChart log={log} midnights={midnights} />
          </View>
        </View>
        <Row variant="spread" style={{ marginLeft: labelWidth }}>
          <Caption>{formatClockTime(getStartTime(session), clockFormat)}</Caption>
          <Caption>{formatClockTime(getEndTime(session), clockFormat)}</Caption>
        </Row>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  legendLabel: { marginRight: spacing.xs },
  laneLabel: { paddingVertical: 5 },
});

export default TimelineCard;
