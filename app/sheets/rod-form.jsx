import { t } from '@lingui/core/macro';
import { useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import AppText from '../../components/common/AppText';
import ButtonPair from '../../components/common/ButtonPair';
import AppSheet from '../../components/overlays/AppSheet';
import DeleteDialog from '../../components/overlays/DeleteDialog';
import RodFields from '../../components/rods/RodFields';
import SetupChangeDialog from '../../components/rods/SetupChangeDialog';
import { createRodForm } from '../../domain/forms/rodForm';
import { findAffectedRecords } from '../../domain/rodHistory';
import { getNextRodNumber, getNextRodSetup } from '../../domain/rods';
import { isSessionActive } from '../../domain/sessions';
import { TimerState } from '../../domain/timer';
import { runCommand } from '../../feedback/runCommand';
import { useServices } from '../../hooks/useServices';
import { useSetupSuggestions } from '../../hooks/useSetupSuggestions';
import { useValidatedForm } from '../../hooks/useValidatedForm';

/**
 * The sheet that adds, edits or deletes a rod.
 * @param {object} session
 * @param {object[]} rods - The rods of the session.
 * @param {object} [rod] - The rod to edit. Without it, the sheet adds one.
 * @param {object[]} [bites] - The bites of a completed session.
 * @param {object[]} [casts] - The casts of a completed session.
 * @param {?string} [deleteDisabledReason] - Why `rod` cannot be deleted.
 * @param {function} onClose
 */
const RodFormSheet = ({ session, rods, rod, bites, casts, deleteDisabledReason, onClose }) => {
  const { rodService } = useServices();
  const isActive = isSessionActive(session);
  const suggestions = useSetupSuggestions(session.location);
  const form = useValidatedForm((formats) =>
    createRodForm({ setup: rod ?? getNextRodSetup(rods), session }, formats),
  );
  const sheetRef = useRef(null);
  // Saving a new rod changes the next number while the sheet is still closing.
  const [rodNumber] = useState(rod?.number ?? getNextRodNumber(rods));
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [affectedRecords, setAffectedRecords] = useState(null);

  const saveRod = (editOptions) => {
    setAffectedRecords(null);
    form.submitForm(async (setup) => {
      await (rod
        ? rodService.editRod(rod.id, setup, editOptions)
        : rodService.addRod(session.id, setup));
      sheetRef.current?.close();
    });
  };

  const handleSaveRod = () =>
    form.validateForm((setup) => {
      const records = rod && !isActive ? findAffectedRecords(rod, setup, { casts, bites }) : null;
      if (records === null) {
        saveRod();
      } else {
        Keyboard.dismiss();
        setAffectedRecords(records);
      }
    });

  const handleDeleteRod = async () => {
    setIsConfirmingDelete(false);
    if (await runCommand(() => rodService.removeRod(rod.id))) {
      sheetRef.current?.close();
    }
  };

  const deleteButton = rod && {
    title: t`Delete rod`,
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
      <ButtonPair secondary={deleteButton} primary={{ title: t`Save`, onPress: handleSaveRod }} />
    </>
  );

  return (
    <>
      <AppSheet
        ref={sheetRef}
        title={t`Rod ${rodNumber}`}
        footer={footer}
        hasChanges={form.isDirty}
        onClose={onClose}
      >
        <RodFields
          form={form}
          suggestions={suggestions}
          isSessionActive={isActive}
          isTimerStarted={Boolean(rod) && rod.timerState !== TimerState.IDLE}
        />
      </AppSheet>
      {affectedRecords && (
        <SetupChangeDialog
          affectedRecords={affectedRecords}
          onConfirm={saveRod}
          onCancel={() => setAffectedRecords(null)}
        />
      )}
      {isConfirmingDelete && (
        <DeleteDialog
          title={t`Delete rod ${rodNumber}?`}
          message={t`Its setup, casts and timer are removed from this session.`}
          confirmTitle={t`Delete`}
          cancelTitle={t`Keep rod`}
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
