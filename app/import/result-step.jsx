import { plural, t } from '@lingui/core/macro';
import { ScrollView, StyleSheet } from 'react-native';
import AppButton from '../../components/common/AppButton';
import IconTile from '../../components/common/IconTile';
import MessageBlock from '../../components/common/MessageBlock';
import ImportSummaryCard from '../../components/csv/ImportSummaryCard';
import RejectionsCard from '../../components/csv/RejectionsCard';
import FormFooter from '../../components/forms/FormFooter';
import { spacing } from '../../config/theme';
import { describeImportResult } from '../../domain/csv/importMessages';
import { useImportStore } from '../../hooks/useImportStore';

/**
 * The step that shows what an import has added, and offers to undo it.
 * @param {function} onUndo
 * @param {function} onShowRejections
 * @param {function} onClose
 */
const ResultStep = ({ onUndo, onShowRejections, onClose }) => {
  const { summary, rejections } = useImportStore((state) => state.plan);
  const isBusy = useImportStore((state) => state.isBusy);
  const rowCount = rejections.length;

  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <IconTile icon="checkmark" variant="success" />
        <MessageBlock
          title={describeImportResult(summary)}
          message={t`History, Stats and your personal bests are up to date.`}
        />
        <ImportSummaryCard summary={summary} />
        {rowCount > 0 && (
          <RejectionsCard
            title={plural(rowCount, {
              one: '# row wasn’t imported',
              other: '# rows weren’t imported',
            })}
            rejections={rejections}
            onShowAll={onShowRejections}
          />
        )}
      </ScrollView>
      <FormFooter>
        <AppButton
          title={t`Undo import`}
          icon="arrow-undo-outline"
          variant="surface"
          isBusy={isBusy}
          disabled={isBusy}
          onPress={onUndo}
        />
        <AppButton title={t`Done`} disabled={isBusy} onPress={onClose} />
      </FormFooter>
    </>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.lg },
});

export default ResultStep;
