import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { formatInteger } from '../../domain/numbers';
import { useTheme } from '../../hooks/useTheme';
import AppButton from '../common/AppButton';
import AppIcon from '../common/AppIcon';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Row from '../common/Row';
import RejectionItem from './RejectionItem';

const MAX_VISIBLE_COUNT = 5;

/**
 * Displays the first rows that cannot be imported.
 * @param {string} title
 * @param {object[]} rejections - From `planImport`.
 * @param {function} onShowAll
 */
const RejectionsCard = ({ title, rejections, onShowAll }) => {
  const { colors } = useTheme();
  const rowCount = formatInteger(rejections.length);

  return (
    <Card style={[styles.card, { backgroundColor: colors.dangerMuted }]}>
      <Row>
        <AppIcon name="alert-circle-outline" size={20} color="dangerText" />
        <AppText variant="label" color="dangerText" role="heading" style={styles.title}>
          {title}
        </AppText>
      </Row>
      {rejections.slice(0, MAX_VISIBLE_COUNT).map((rejection) => (
        <RejectionItem key={rejection.rowNumber} rejection={rejection} />
      ))}
      {rejections.length > MAX_VISIBLE_COUNT && (
        <AppButton
          title={t`Show all ${rowCount}`}
          variant="surface"
          size="regular"
          onPress={onShowAll}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  title: { flex: 1 },
});

export default RejectionsCard;
