import { t } from '@lingui/core/macro';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../config/theme';
import { formatYear } from '../../domain/periods';
import { joinDetails } from '../../domain/text';
import AppText from '../common/AppText';

/**
 * Displays all the rows of a Stats card as a virtualized list, below a line that names their scope.
 * Other props go to `FlatList`.
 * @param {object} scope
 * @param {string} [subject] - What the rows are, such as "Bait".
 */
const StatsList = ({ scope, subject, ...listProps }) => {
  const { bottom } = useSafeAreaInsets();
  const locationName = scope.location ? scope.location.name : t`All locations`;

  return (
    <FlatList
      initialNumToRender={12}
      windowSize={5}
      ListHeaderComponent={
        <AppText variant="detail" color="textMuted" style={styles.scope}>
          {joinDetails([subject, formatYear(scope.year), locationName])}
        </AppText>
      }
      contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  scope: { marginBottom: spacing.sm },
});

export default StatsList;
