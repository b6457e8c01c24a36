import { plural, t } from '@lingui/core/macro';
import { ScrollView, StyleSheet } from 'react-native';
import AppButton from '../../components/common/AppButton';
import ListCard from '../../components/common/ListCard';
import NoticeCard from '../../components/common/NoticeCard';
import SectionHeading from '../../components/common/SectionHeading';
import ImportSummaryCard from '../../components/csv/ImportSummaryCard';
import PreviewBiteItem from '../../components/csv/PreviewBiteItem';
import RejectionsCard from '../../components/csv/RejectionsCard';
import FormFooter from '../../components/forms/FormFooter';
import { spacing } from '../../config/theme';
import { describeEmptyPlan } from '../../domain/csv/importMessages';
import { useImportStore } from '../../hooks/useImportStore';

/**
 * The step that shows what an import will add and what it will leave out.
 * @param {function} onImport
 * @param {function} onShowRejections
 * @param {function} onClose - Ends an import that adds nothing.
 */
const PreviewStep = ({ onImport, onShowRejections, onClose }) => {
  const { summary, rejections } = useImportStore((state) => state.plan);
  const { biteCount } = summary;
  const rowCount = rejections.length;

  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {biteCount > 0 ? (
          <ImportSummaryCard summary={summary} />
        ) : (
          <NoticeCard
            icon="fish-outline"
            title={t`Nothing to add`}
            message={describeEmptyPlan(summary)}
          />
        )}
        {rowCount > 0 && (
          <RejectionsCard
            title={plural(rowCount, {
              one: '# row can’t be imported',
              other: '# rows can’t be imported',
            })}
            rejections={rejections}
            onShowAll={onShowRejections}
          />
        )}
        {biteCount > 0 && (
          <>
            <SectionHeading title={t`First bites`} variant="subheading" />
            <ListCard>
              {summary.firstBites.map((bite) => (
                <PreviewBiteItem key={bite.rowNumber} bite={bite} />
              ))}
            </ListCard>
          </>
        )}
      </ScrollView>
      <FormFooter>
        {biteCount > 0 ? (
          <AppButton
            title={plural(biteCount, { one: 'Import # bite', other: 'Import # bites' })}
            onPress={onImport}
          />
        ) : (
          <AppButton title={t`Done`} onPress={onClose} />
        )}
      </FormFooter>
    </>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

export default PreviewStep;
