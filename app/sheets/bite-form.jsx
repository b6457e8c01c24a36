import { useRef, useState } from 'react';
import BiteFields from '../../components/bites/BiteFields';
import CommentField from '../../components/bites/CommentField';
import PhotoField from '../../components/bites/PhotoField';
import TackleFields from '../../components/bites/TackleFields';
import AppButton from '../../components/common/AppButton';
import ButtonPair from '../../components/common/ButtonPair';
import AppSheet from '../../components/overlays/AppSheet';
import DeleteDialog from '../../components/overlays/DeleteDialog';
import { formatPersonalBest } from '../../domain/bites';
import { createBiteForm } from '../../domain/forms/biteForm';
import { isSessionActive } from '../../domain/sessions';
import { runCommand } from '../../feedback/runCommand';
import { showToast } from '../../feedback/showToast';
import { useBitePhoto } from '../../hooks/useBitePhoto';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import { useFormQuery } from '../../hooks/useLogQuery';
import { useServices } from '../../hooks/useServices';
import { SheetKind } from '../../hooks/useSessionSheet';
import { useValidatedForm } from '../../hooks/useValidatedForm';

const TEXTS = {
  [SheetKind.NEW_BITE]: { title: 'Log bite' },
  [SheetKind.DRAFT_BITE]: { title: 'Finish bite', removeVerb: 'Discard' },
  [SheetKind.SAVED_BITE]: { title: 'Edit bite', removeVerb: 'Delete' },
};

const querySpecies = ({ suggestionService }) => suggestionService.listSpecies();

/**
 * The sheet that logs a new bite, finishes a draft or edits a saved bite.
 * @param {string} kind - The SheetKind of `bite`.
 * @param {object} bite
 * @param {object} session
 * @param {object[]} rods - The rods of the session.
 * @param {function} [onBiteLogged] - Replaces the toast when a new bite or a draft is saved.
 *   Receives the bite and the result of `saveBite`.
 * @param {function} onClose
 */
const BiteFormSheet = ({ kind, bite, session, rods, onBiteLogged, onClose }) => {
  const isNew = kind === SheetKind.NEW_BITE;
  const isSaved = kind === SheetKind.SAVED_BITE;
  const canStoreDraft = !isSaved && isSessionActive(session);
  const { title, removeVerb } = TEXTS[kind];

  const { biteService } = useServices();
  const { weightUnit } = useDisplayFormats();
  const { data: speciesSuggestions } = useFormQuery(['speciesSuggestions'], querySpecies);
  const form = useValidatedForm((formats) => createBiteForm({ bite, session, rods }, formats));
  const { attachPhoto, isPicking, hasCameraDraft } = useBitePhoto({ form, bite, canStoreDraft });
  const sheetRef = useRef(null);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  const handleSaveBite = () =>
    form.submitForm(async (editedBite) => {
      const result = await biteService.saveBite(editedBite);
      sheetRef.current?.close();
      if (onBiteLogged && !isSaved) {
        onBiteLogged(editedBite, result);
      } else if (result.isNewPersonalBest) {
        const toastTitle = formatPersonalBest(editedBite.weightGrams, weightUnit);
        showToast({
          variant: 'info',
          icon: 'trophy',
          title: toastTitle,
          message: 'Bite saved.',
        });
      } else {
        showToast({ variant: 'success', title: 'Bite saved' });
      }
    });

  const handleFinishLater = () =>
    form.submitForm(async (draft) => {
      // A draft has already paused its rod, which may be back in the water.
      await (isNew ? biteService.postponeBite(draft) : biteService.saveDraft(draft));
      sheetRef.current?.close();
    }, form.definition.draftSchema);

  const handleRemoveBite = async () => {
    setIsConfirmingRemoval(false);
    const removeRecord = isSaved ? biteService.removeBite : biteService.discardDraft;
    if (await runCommand(() => removeRecord(bite))) {
      sheetRef.current?.close();
    }
  };

  // Opening the camera has stored the input, so discarding it also reverts that write.
  const handleDiscardChanges = () => {
    if (hasCameraDraft) {
      runCommand(() => (isNew ? biteService.discardDraft(bite) : biteService.saveDraft(bite)));
    }
  };

  const handleChangeRod = (rodId) =>
    form.changeValues({ rodId, ...form.definition.getTackleValues(rodId) });

  const removeButton = {
    title: removeVerb,
    variant: 'danger',
    onPress: () => setIsConfirmingRemoval(true),
  };
  const postponeButton = canStoreDraft && {
    title: 'Finish later',
    disabled: isPicking,
    onPress: handleFinishLater,
  };
  const saveButton = {
    title: 'Save',
    isBusy: isPicking,
    disabled: isPicking,
    onPress: handleSaveBite,
  };
  const footer = (
    <>
      {kind === SheetKind.DRAFT_BITE && form.isDirty && (
        <AppButton variant="neutral" size="regular" {...postponeButton} />
      )}
      <ButtonPair secondary={isNew ? postponeButton : removeButton} primary={saveButton} />
    </>
  );

  return (
    <>
      <AppSheet
        ref={sheetRef}
        title={title}
        footer={footer}
        hasChanges={form.isDirty || hasCameraDraft || isPicking}
        onOpen={isSaved ? undefined : () => form.setFocus('weight')}
        onDiscard={handleDiscardChanges}
        onClose={onClose}
      >
        <BiteFields
          form={form}
          rods={rods}
          speciesSuggestions={speciesSuggestions}
          onChangeRod={handleChangeRod}
        />
        <PhotoField form={form} isPicking={isPicking} onPick={attachPhoto} />
        <CommentField form={form} />
        {isSaved && <TackleFields form={form} />}
      </AppSheet>
      {isConfirmingRemoval && (
        <DeleteDialog
          title={`${removeVerb} this bite?`}
          message={
            bite.photoFileName
              ? 'Its photo is deleted too. This can’t be undone.'
              : 'This can’t be undone.'
          }
          confirmTitle={`${removeVerb} bite`}
          cancelTitle="Keep bite"
          onConfirm={handleRemoveBite}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
};

export default BiteFormSheet;
