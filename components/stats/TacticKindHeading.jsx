import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { TacticRowKind } from '../../domain/tacticRows';
import AppText from '../common/AppText';
import Divider from '../common/Divider';

/**
 * Introduces the rows of "What worked" that have no rate.
 * @param {string} kind - A TacticRowKind value.
 */
const TacticKindHeading = ({ kind }) => {
  switch (kind) {
    case TacticRowKind.TOO_EARLY:
      return (
        <View style={styles.tooEarly}>
          <Divider />
          <AppText variant="badge" color="textMuted" role="heading">{t`Too early to tell`}</AppText>
        </View>
      );
    case TacticRowKind.COUNT:
      return (
        <View style={styles.count}>
          <AppText variant="badge" color="textMuted" role="heading">{t`Most bites`}</AppText>
          <AppText variant="caption" color="textMuted">
            {t`Rates appear after 24 rod-hours on the timers.`}
          </AppText>
        </View>
      );
    default:
      return null;
  }
};

const styles = StyleSheet.create({
  tooEarly: { gap: spacing.md, marginTop: spacing.xs },
  count: { marginVertical: spacing.xs },
});

export default TacticKindHeading;
