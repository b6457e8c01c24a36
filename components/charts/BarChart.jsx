import { Fragment } from 'react';
import { View } from 'react-native';
import Svg, { Rect, Text } from 'react-native-svg';
import { fonts, typography } from '../../config/theme';
import { formatInteger } from '../../domain/numbers';
import { formatCount } from '../../domain/text';
import { useTheme } from '../../hooks/useTheme';

const LABEL_HEIGHT = 20;
const MAX_BAR_HEIGHT = 80;
const MIN_BAR_HEIGHT = 2;
const BASELINE_Y = LABEL_HEIGHT + MAX_BAR_HEIGHT;
const BAR_WIDTH_RATIO = 0.68;
// The side margins leave room for a label that is wider than the first or the last bar.
const MARGIN_PERCENT = 2;
// Beyond these limits the counts would overlap, so only the peak displays its count.
const MAX_LABELED_BAR_COUNT = 12;
const MAX_LABELED_COUNT = 99;

const describeBars = (bars) =>
  bars
    .filter((bar) => bar.count > 0)
    .map((bar) => `${bar.name}: ${formatCount(bar.count, 'bite')}`)
    .join(', ');

/**
 * Draws bite counts as bars, with the peak highlighted. Screen readers get a text summary.
 * @param {{name: string, axisLabel: ?string, count: number}[]} bars
 * @param {number} peakIndex - The highest bar. Its count must be above 0.
 */
const BarChart = ({ bars, peakIndex }) => {
  const { colors } = useTheme();
  const peakCount = bars[peakIndex].count;
  const isEveryCountLabeled =
    bars.length <= MAX_LABELED_BAR_COUNT && peakCount <= MAX_LABELED_COUNT;
  const slotPercent = (100 - 2 * MARGIN_PERCENT) / bars.length;
  const barPercent = slotPercent * BAR_WIDTH_RATIO;

  const getBarColor = (count) => {
    if (count === 0) {
      return colors.border;
    }
    return count === peakCount ? colors.primary : colors.primarySoft;
  };

  return (
    <View accessible role="img" aria-label={describeBars(bars)}>
      <Svg width="100%" height={BASELINE_Y + LABEL_HEIGHT} aria-hidden>
        {bars.map(({ name, axisLabel, count }, index) => {
          const centerPercent = MARGIN_PERCENT + (index + 0.5) * slotPercent;
          const height = Math.max(MIN_BAR_HEIGHT, (count / peakCount) * MAX_BAR_HEIGHT);
          const hasCountLabel = index === peakIndex || (isEveryCountLabeled && count > 0);
          const textProps = {
            x: `${centerPercent}%`,
            textAnchor: 'middle',
            fill: colors.textMuted,
            fontFamily: fonts.regular,
            fontSize: typography.caption.fontSize,
          };
          return (
            <Fragment key={name}>
              <Rect
                x={`${centerPercent - barPercent / 2}%`}
                y={BASELINE_Y - height}
                width={`${barPercent}%`}
                height={height}
                rx={3}
                fill={getBarColor(count)}
              />
              {hasCountLabel && (
                <Text {...textProps} y={BASELINE_Y - height - 5}>
                  {formatInteger(count)}
                </Text>
              )}
              {axisLabel && (
                <Text {...textProps} y={BASELINE_Y + LABEL_HEIGHT - 4}>
                  {axisLabel}
                </Text>
              )}
            </Fragment>
          );
        })}
      </Svg>
    </View>
  );
};

export default BarChart;
