import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import SurfaceHeader from './SurfaceHeader';

/**
 * Displays a Back button and the title of a screen, above its children.
 * @param {string} title
 * @param {ReactNode} [trailing] - After the title.
 * @param {function} onBack
 */
const BackHeader = ({ title, trailing, onBack, children }) => (
  <SurfaceHeader>
    <Row gap="xs" style={styles.row}>
      <IconButton icon="arrow-back" label={t`Back`} color="primaryText" onPress={onBack} />
      <AppText variant="title" role="heading" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </Row>
    {children}
  </SurfaceHeader>
);

const styles = StyleSheet.create({
  row: { marginLeft: -spacing.md },
  title: { flex: 1 },
});

export default BackHeader;
