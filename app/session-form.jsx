import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import AppButton from '../components/common/AppButton';
import FormContainer from '../components/forms/FormContainer';
import FormFooter from '../components/forms/FormFooter';
import DiscardChangesDialog from '../components/overlays/DiscardChangesDialog';
import SessionFields from '../components/sessions/SessionFields';
import { spacing } from '../config/theme';
import { useFormQuery } from '../hooks/useLogQuery';

const queryLocations = ({ suggestionService }) => suggestionService.listLocations();

/**
 * The body of the screens that create and edit a session. Its children follow the fields.
 * @param {object} form - From `useValidatedForm`.
 * @param {?object} discardRequest - From `useFormScreen`.
 * @param {function} onSave - Called by the Save button.
 */
const SessionForm = ({ form, discardRequest, onSave, children }) => {
  const location = useWatch({ control: form.control, name: 'location' });
  const { data: locations } = useFormQuery(['locationSuggestions'], queryLocations);
  const { data: spotsAndSwims } = useFormQuery(
    ['spotsAndSwims', location],
    ({ suggestionService }) => suggestionService.listSpotsAndSwims(location),
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.form}>
      <FormContainer>
        <View style={styles.content}>
          <SessionFields
            form={form}
            locationSuggestions={locations}
            swimSuggestions={spotsAndSwims?.swims}
          />
          {children}
        </View>
      </FormContainer>
      <FormFooter>
        <AppButton title={t`Save`} onPress={onSave} />
      </FormFooter>
      {discardRequest && <DiscardChangesDialog request={discardRequest} />}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  form: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg },
});

export default SessionForm;
