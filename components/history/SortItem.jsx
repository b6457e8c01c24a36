import { StyleSheet, useWindowDimensions } from 'react-native';
import AppText from '../common/AppText';
import Row from '../common/Row';
import SegmentedControl from '../common/SegmentedControl';
import { getSortOptions } from './sortOptions';

const MIN_NAME_WIDTH = 132;

/**
 * Displays one sort field with its two directions.
 * @param {string} field - A SortField value.
 * @param {{field: string, direction: string}} sort - The current order.
 * @param {function} onChange - Receives the new order.
 */
const SortItem = ({ field, sort, onChange }) => {
  const { fontScale } = useWindowDimensions();
  const { name, directions } = getSortOptions()[field];
  const options = Object.entries(directions).map(([direction, { label, summary }]) => ({
    value: direction,
    label,
    accessibleName: summary,
  }));

  return (
    <Row variant="wrap">
      <AppText variant="subheading" style={{ minWidth: MIN_NAME_WIDTH * fontScale }}>
        {name}
      </AppText>
      <SegmentedControl
        label={name}
        options={options}
        value={sort.field === field ? sort.direction : null}
        onChange={(direction) => onChange({ field, direction })}
        style={styles.directions}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  directions: { flexGrow: 1, flexBasis: '55%' },
});

export default SortItem;
