import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { fonts } from '../../config/theme';
import AppText from './AppText';

/**
 * Displays numbers, each followed by its smaller, muted unit.
 * @param {{value: string, unit: ?string}[]} parts
 * @param {string} [variant] - A key of `typography`.
 * @param {string} [color] - The color token of the numbers.
 * @param {string} [unitColor] - The color token of the units.
 */
const Quantity = ({ parts, variant = 'numberSmall', color = 'text', unitColor = 'textMuted' }) => {
  const unitStyle = [styles.unit, variant === 'numberSmall' && styles.smallUnit];

  return (
    <AppText variant={variant} color={color}>
      {parts.map(({ value, unit }, index) => (
        <Fragment key={index}>
          {index > 0 && ' '}
          {value}
          {unit && (
            <AppText variant={variant} color={unitColor} style={unitStyle}>{` ${unit}`}</AppText>
          )}
        </Fragment>
      ))}
    </AppText>
  );
};

const styles = StyleSheet.create({
  // The unit keeps the number's lineHeight: on Android a smaller nested one clips the whole line.
  unit: { fontFamily: fonts.regular, fontSize: 14, letterSpacing: 0 },
  smallUnit: { fontSize: 12 },
});

export default Quantity;
