import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import AppText from './AppText';

/**
 * Displays a centered title above its explanation.
 * @param {string} title
 * @param {string} [message]
 * @param {string} [titleVariant] - A key of `typography`.
 */
const MessageBlock = ({ title, message, titleVariant = 'title' }) => (
  <View style={styles.block}>
    <AppText variant={titleVariant} role="heading" style={styles.text}>
      {title}
    </AppText>
    {message && (
      <AppText color="textMuted" style={styles.text}>
        {message}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  block: { alignSelf: 'stretch', gap: spacing.sm },
  text: { textAlign: 'center' },
});

export default MessageBlock;
