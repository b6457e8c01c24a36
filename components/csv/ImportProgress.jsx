import { t } from '@lingui/core/macro';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { useImportStore } from '../../hooks/useImportStore';
import { useTheme } from '../../hooks/useTheme';
import AppButton from '../common/AppButton';
import Card from '../common/Card';
import MessageBlock from '../common/MessageBlock';
import TaskProgressBar from '../common/TaskProgressBar';
import FormFooter from '../forms/FormFooter';

/**
 * Fills the screen while a step of the import runs.
 * @param {string} title
 * @param {boolean} [hasProgressBar]
 * @param {function} onCancel
 */
const ImportProgress = ({ title, hasProgressBar = false, onCancel }) => {
  const { colors } = useTheme();
  const percent = useImportStore((state) => state.percent);

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <Card style={styles.card}>
          <ActivityIndicator size="large" color={colors.primary} aria-hidden />
          <MessageBlock
            title={title}
            message={t`You can go back to your rods. Keep Rodwatch open until this finishes.`}
          />
          {hasProgressBar && <TaskProgressBar percent={percent} />}
        </Card>
      </ScrollView>
      <FormFooter>
        <AppButton title={t`Cancel`} variant="surface" onPress={onCancel} />
      </FormFooter>
    </>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  card: { gap: spacing.lg, padding: spacing.xl },
});

export default ImportProgress;
