import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from './AppText';

/**
 * Displays numbers, each followed by its smaller, muted unit.
 * @param {{value: string, unit: ?string}[]} parts
 * @param {string} [variant] - A key of `typography`.
 * @param {string} [color] - The color token of the numbers.
 * @param {string} [unitColor] - The color token of the units.
 */
const Quantity = ({ parts, variant = 'numberSmall', color = 'text', unitColor = 'textMuted' }) => (
  <View style={styles.row}>
    {parts.map(({ value, unit }, index) => (
      <Fragment key={index}>
        <AppText variant={variant} color={color}>
          {index === 0 ? value : ` ${value}`}
        </AppText>
        {unit && (
          <AppText variant={variant === 'numberSmall' ? 'caption' : 'bodySmall'} color={unitColor}>
            {` ${unit}`}
          </AppText>
        )}
      </Fragment>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
});

export default Quantity;
