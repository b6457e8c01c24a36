import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { formatInteger } from '../../domain/numbers';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import Row from '../common/Row';

/**
 * Displays the viewer's Close button and, for several catches, the position and the arrows.
 * @param {number} [index]
 * @param {number} [matchCount] - The length of the whole list.
 * @param {function} [onChangeIndex]
 * @param {function} onClose
 */
const ViewerToolbar = ({ index = 0, matchCount = 0, onChangeIndex, onClose }) => {
  const position = formatInteger(index + 1);
  const total = formatInteger(matchCount);

  return (
    <Row gap="xs" style={styles.toolbar}>
      <IconButton icon="close" label={t`Close`} color="text" size={28} onPress={onClose} />
      {matchCount > 1 && (
        <>
          <AppText variant="bodySmall" color="textMuted" aria-live="polite" style={styles.position}>
            {t`${position} of ${total}`}
          </AppText>
          <IconButton
            icon="chevron-back"
            label={t`Previous catch`}
            color="text"
            disabled={index === 0}
            onPress={() => onChangeIndex(index - 1)}
          />
          <IconButton
            icon="chevron-forward"
            label={t`Next catch`}
            color="text"
            disabled={index === matchCount - 1}
            onPress={() => onChangeIndex(index + 1)}
          />
        </>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  toolbar: { padding: spacing.xs },
  position: { flex: 1, textAlign: 'center' },
});

export default ViewerToolbar;
