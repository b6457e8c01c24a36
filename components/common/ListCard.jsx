import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import Card from './Card';
import Divider from './Divider';

/** Displays its children as rows of one card, with a divider between them. */
const ListCard = ({ children }) => (
  <Card style={styles.card}>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: 0, gap: 0 },
});

export default ListCard;
