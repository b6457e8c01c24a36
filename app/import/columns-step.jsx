import { t } from '@lingui/core/macro';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import AppButton from '../../components/common/AppButton';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import ListCard from '../../components/common/ListCard';
import ColumnItem from '../../components/csv/ColumnItem';
import QuestionField from '../../components/csv/QuestionField';
import FieldFrame from '../../components/forms/FieldFrame';
import FormContainer from '../../components/forms/FormContainer';
import FormFooter from '../../components/forms/FormFooter';
import { spacing } from '../../config/theme';
import { describeMissingField } from '../../domain/csv/columnLabels';
import { findMissingField } from '../../domain/csv/fields';
import { describeTable } from '../../domain/csv/importMessages';
import { getEmptyAnswers, listQuestions, Question } from '../../domain/csv/questions';
import { createAnswersSchema, createImportForm } from '../../domain/forms/importForm';
import { useImportStore } from '../../hooks/useImportStore';
import { useServices } from '../../hooks/useServices';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import ColumnFieldSheet from '../sheets/column-field';
import LocationQuestion from './location-question';

/**
 * The step that matches the columns of a file to fields, and asks what the file leaves open.
 * @param {function} onCancel
 */
const ColumnsStep = ({ onCancel }) => {
  const { importService } = useServices();
  const table = useImportStore((state) => state.table);
  const isBusy = useImportStore((state) => state.isBusy);
  const form = useValidatedForm(() =>
    createImportForm(importService.importStore.getState().answers),
  );
  const answers = useWatch({ control: form.control });
  const [editedColumn, setEditedColumn] = useState(null);
  const questions = listQuestions(table, answers);
  const missingField = findMissingField(table.columns);

  // The answers outlast this screen, which a tap on a reminder closes.
  useEffect(() => {
    importService.setAnswers(answers);
  }, [answers, importService]);

  const handleChangeField = (column, field) => {
    form.changeValues(getEmptyAnswers(field));
    importService.setColumnField(column.index, field);
  };

  const handleContinue = () =>
    form.submitForm((validAnswers) => {
      importService.setAnswers(validAnswers);
      importService.openPreview();
    }, createAnswersSchema(questions));

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.step}>
      <FormContainer>
        <View style={styles.content}>
          <AppText variant="bodySmall" color="textMuted">
            {describeTable(table)}
          </AppText>
          <ListCard>
            {table.columns.map((column) => (
              <ColumnItem
                key={column.index}
                column={column}
                isDisabled={isBusy}
                onPress={setEditedColumn}
              />
            ))}
          </ListCard>
          {questions.map((question) => (
            <Card key={question.name}>
              {question.name === Question.LOCATION ? (
                <LocationQuestion form={form} isForAllRows={!table.profile.hasRowWithLocation} />
              ) : (
                <QuestionField form={form} question={question} />
              )}
            </Card>
          ))}
          <AppButton
            title={t`Cancel import`}
            variant="text"
            size="regular"
            disabled={isBusy}
            onPress={onCancel}
          />
        </View>
      </FormContainer>
      <FormFooter>
        {missingField && <FieldFrame errorText={describeMissingField(missingField)} />}
        <AppButton
          title={t`Continue`}
          isBusy={isBusy}
          disabled={isBusy || missingField !== undefined}
          onPress={handleContinue}
        />
      </FormFooter>
      {editedColumn && (
        <ColumnFieldSheet
          column={editedColumn}
          onChange={handleChangeField}
          onClose={() => setEditedColumn(null)}
        />
      )}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  step: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});

export default ColumnsStep;
