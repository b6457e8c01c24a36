import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/common/AppText';
import ButtonPair from '../../components/common/ButtonPair';
import AppSheet from '../../components/overlays/AppSheet';
import DeleteDialog from '../../components/overlays/DeleteDialog';
import RodFields from '../../components/rods/RodFields';
import { createRodForm } from '../../domain/forms/rodForm';
import { getNextRodNumber, getNextRodSetup } from '../../domain/rods';
import { TimerState } from '../../domain/timer';
import { runCommand } from '../../feedback/runCommand';
import { useFormQuery } from '../../hooks/useLogQuery';
import { useServices } from '../../hooks/useServices';
import { useValidatedForm } from '../../hooks/useValidatedForm';

const querySuggestions = ({ suggestionService }) => suggestionService.listBaitsAndHooks();

/**
 * The sheet that adds, edits or deletes a rod.
 * @param {object} session
 * @param {object[]} rods - The rods of the session.
 * @param {object} [rod] - The rod to edit. Without it, the sheet adds one.
 * @param {?string} [deleteDisabledReason] - Why `rod` cannot be deleted.
 * @param {function} onClose
 */
const RodFormSheet = ({ session, rods, rod, deleteDisabledReason, onClose }) => {
  const { rodService } = useServices();
  const { data: suggestions } = useFormQuery(['rodSuggestions'], querySuggestions);
  const form = useValidatedForm((formats) => createRodForm(rod ?? getNextRodSetup(rods), formats));
  const sheetRef = useRef(null);
  // Saving a new rod changes the next number while the sheet is still closing.
  const [rodNumber] = useState(rod?.number ?? getNextRodNumber(rods));
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const handleSaveRod = () =>
    form.submitForm(async (setup) => {
      await (rod ? rodService.editRod(rod.id, setup) : rodService.addRod(session.id, setup));
      sheetRef.current?.close();
    });

  const handleDeleteRod = async () => {
    setIsConfirmingDelete(false);
    if (await runCommand(() => rodService.removeRod(rod.id))) {
      sheetRef.current?.close();
    }
  };

  const deleteButton = rod && {
    title: 'Delete rod',
    variant: 'danger',
    disabled: Boolean(deleteDisabledReason),
    onPress: () => setIsConfirmingDelete(true),
  };
  const footer = (
    <>
      {deleteDisabledReason && (
        <AppText variant="caption" color="textMuted" style={styles.deleteDisabledReason}>
          {deleteDisabledReason}
        </AppText>
      )}
      <ButtonPair secondary={deleteButton} primary={{ title: 'Save', onPress: handleSaveRod }} />
    </>
  );

  return (
    <>
      <AppSheet
        ref={sheetRef}
        title={`Rod ${rodNumber}`}
        footer={footer}
        hasChanges={form.isDirty}
        onClose={onClose}
      >
        <RodFields
          form={form}
          suggestions={suggestions}
          isTimerStarted={Boolean(rod) && rod.timerState !== TimerState.IDLE}
        />
      </AppSheet>
      {isConfirmingDelete && (
        <DeleteDialog
          title={`Delete rod ${rodNumber}?`}
          message="Its set-up and timer are removed from this session."
          confirmTitle="Delete"
          cancelTitle="Keep rod"
          onConfirm={handleDeleteRod}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  deleteDisabledReason: { textAlign: 'center' },
});

export default RodFormSheet;
