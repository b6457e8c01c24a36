import { plural, t } from '@lingui/core/macro';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../config/theme';
import { selectBitesOnRod } from '../../domain/bites';
import { listCountedCasts } from '../../domain/rodHistory';
import { joinDetails } from '../../domain/text';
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

const LABEL_WIDTH = 46;
const MAX_MIDNIGHT_COUNT = 7;

const Caption = (textProps) => <AppText variant="caption" color="textMuted" {...textProps} />;

const formatRodName = ({ number: rodNumber }) => t`Rod ${rodNumber}`;

const describeLane = ({ rod, casts }, bites) => {
  const castCount = casts.length;
  const biteCount = selectBitesOnRod(bites, rod).length;
  const counts = joinDetails([
    castCount > 0 && plural(castCount, { one: '# cast', other: '# casts' }),
    plural(biteCount, { one: '# bite', other: '# bites' }),
  ]);
  return `${formatRodName(rod)}: ${counts}`;
};

const LegendItem = ({ icon, color, label }) => (
  <Row gap="xs">
    <AppIcon name={icon} size={11} color={color} />
    <Caption>{label}</Caption>
  </Row>
);

/**
 * Displays when each rod was out and when it had its bites.
 * @param {{session, rods, bites, casts, totals}} log - A completed session of known length.
 */
const TimelineCard = ({ log }) => {
  const { session, rods, bites } = log;
  const lanes = rods.map((rod) => ({ rod, casts: listCountedCasts(rod, log) }));
  const untimedCount = bites.filter((bite) => !bite.hasTime).length;
  const { clockFormat } = useDisplayFormats();
  const { fontScale } = useWindowDimensions();
  const labelWidth = LABEL_WIDTH * fontScale;
  const midnights = listMidnights(session, Math.floor(MAX_MIDNIGHT_COUNT / fontScale));

  return (
    <Card style={styles.card}>
      <SectionHeading title={t`Timeline`} variant="subheading">
        <Row variant="wrap" aria-hidden style={styles.legend}>
          {lanes.some(({ casts }) => casts.length > 0) && (
            <LegendItem icon="square" color="primarySoft" label={t`Casts`} />
          )}
          <LegendItem icon="ellipse" color="primary" label={t`Landed`} />
          <LegendItem icon="radio-button-off" color="dangerText" label={t`Lost`} />
        </Row>
      </SectionHeading>
      <View
        accessible
        role="img"
        aria-label={lanes.map((lane) => describeLane(lane, bites)).join(', ')}
      >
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
            <Caption key={rod.id} style={styles.laneLabel}>
              {formatRodName(rod)}
            </Caption>
          ))}
          <View style={[StyleSheet.absoluteFill, { left: labelWidth }]}>
            <TimelineChart log={log} lanes={lanes} midnights={midnights} />
          </View>
        </View>
        <Row variant="spread" style={{ marginLeft: labelWidth }}>
          <Caption>{formatClockTime(getStartTime(session), clockFormat)}</Caption>
          <Caption>{formatClockTime(getEndTime(session), clockFormat)}</Caption>
        </Row>
      </View>
      {untimedCount > 0 && (
        <Caption>
          {plural(untimedCount, {
            one: '# bite has no time and isn’t drawn.',
            other: '# bites have no time and aren’t drawn.',
          })}
        </Caption>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  legend: { maxWidth: '100%' },
  laneLabel: { paddingVertical: 5 },
});

export default TimelineCard;
