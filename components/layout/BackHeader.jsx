import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import SurfaceHeader from './SurfaceHeader';

/**
 * Displays a Back button and the title of a screen.
 * @param {string} title
 * @param {function} onBack
 */
const BackHeader = ({ title, onBack }) => (
  <SurfaceHeader>
    <Row gap="xs" style={styles.row}>
      <IconButton icon="arrow-back" label="Back" color="primaryText" onPress={onBack} />
      <AppText variant="title" role="heading" style={styles.title}>
        {title}
      </AppText>
    </Row>
  </SurfaceHeader>
);

const styles = StyleSheet.create({
  row: { marginLeft: -spacing.md },
  title: { flex: 1 },
});

export default BackHeader;
