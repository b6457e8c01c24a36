import { describeQuestion } from '../../domain/csv/questionMessages';
import { useFormField } from '../../hooks/useFormField';
import SegmentedControl from '../common/SegmentedControl';
import FieldFrame from '../forms/FieldFrame';

/**
 * Displays a question about a file with its possible answers.
 * @param {object} form - From `useValidatedForm`.
 * @param {object} question - From `listQuestions`.
 */
const QuestionField = ({ form, question }) => {
  const { value, onChange, errorText, frameRef } = useFormField({ form, name: question.name });
  const { label, options } = describeQuestion(question);

  return (
    <FieldFrame ref={frameRef} label={label} errorText={errorText}>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
};

export default QuestionField;
