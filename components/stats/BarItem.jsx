import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import AppIcon from '../common/AppIcon';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import ProgressBar from '../common/ProgressBar';
import Row from '../common/Row';

const Figure = ({ text, emphasis }) => {
  const [before, after] = emphasis ? text.split(emphasis) : [text];

  return (
    <AppText variant="bodySmall" color="textMuted" style={styles.figure}>
      {before}
      {emphasis && <AppText variant="label">{emphasis}</AppText>}
      {after}
    </AppText>
  );
};

/**
 * Displays a name and a figure above a bar, and a detail below it.
 * @param {string} name
 * @param {string} figure - Such as "1 bite in 8 h".
 * @param {string} [emphasis] - The bold part of `figure`, such as "8 h".
 * @param {number} fraction - The filled part of the bar.
 * @param {string} detail
 * @param {boolean} [hasClearLead]
 * @param {boolean} [hasChevron] - Marks a row that opens its catches.
 */
const BarItem = ({ name, figure, emphasis, fraction, detail, hasClearLead, hasChevron }) => (
  <View style={styles.item}>
    <Row variant="spread">
      <Row variant="wrap" style={styles.name}>
        <AppText variant="label" style={styles.name}>
          {name}
        </AppText>
        {hasClearLead && <Badge variant="success" label={t`Clear lead`} />}
      </Row>
      <Figure text={figure} emphasis={emphasis} />
    </Row>
    <ProgressBar fraction={fraction} />
    {detail !== '' && (
      <Row>
        <AppText variant="caption" color="textMuted" style={styles.detail}>
          {detail}
        </AppText>
        {hasChevron && <AppIcon name="chevron-forward" size={16} color="textMuted" />}
      </Row>
    )}
  </View>
);

const styles = StyleSheet.create({
  item: { gap: spacing.xs, paddingVertical: spacing.sm },
  name: { flexShrink: 1 },
  figure: { marginLeft: 'auto' },
  detail: { flex: 1 },
});

export default BarItem;
