import { t } from '@lingui/core/macro';
import { useRef, useState } from 'react';
import BiteFields from '../../components/bites/BiteFields';
import CaptureTimeOffer from '../../components/bites/CaptureTimeOffer';
import CommentField from '../../components/bites/CommentField';
import PhotoField from '../../components/bites/PhotoField';
import RodField from '../../components/bites/RodField';
import AppButton from '../../components/common/AppButton';
import ButtonPair from '../../components/common/ButtonPair';
import GrowOnlyColumn from '../../components/forms/GrowOnlyColumn';
import SuggestionField from '../../components/forms/SuggestionField';
import AppSheet from '../../components/overlays/AppSheet';
import DeleteDialog from '../../components/overlays/DeleteDialog';
import { formatPersonalBest } from '../../domain/bites';
import { createBiteForm } from '../../domain/forms/biteForm';
import { isSessionActive } from '../../domain/sessions';
import { listBuiltInSpecies } from '../../domain/species';
import { runCommand } from '../../feedback/runCommand';
import { showToast } from '../../feedback/showToast';
import { useBitePhoto } from '../../hooks/useBitePhoto';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import { useFormQuery } from '../../hooks/useLogQuery';
import { useServices } from '../../hooks/useServices';
import { SheetKind } from '../../hooks/useSessionSheet';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import BiteSetup from './bite-setup';

const getSheetTitle = (kind) =>
  ({
    [SheetKind.NEW_BITE]: t`Log bite`,
    [SheetKind.DRAFT_BITE]: t`Finish bite`,
    [SheetKind.SAVED_BITE]: t`Edit bite`,
  })[kind];

const querySpecies = ({ suggestionService }) => suggestionService.listSpecies();

// The query is here so that its result renders one field and not the whole sheet.
const SpeciesField = ({ form }) => {
  const { data: recentSpecies } = useFormQuery(['speciesSuggestions'], querySpecies);
  // Chips that appeared later would change the sheet's height and restart its opening animation.
  const suggestions = recentSpecies ?? listBuiltInSpecies();

  return (
    <SuggestionField form={form} name="species" label={t`Species`} suggestions={suggestions} />
  );
};

/**
 * The sheet that logs a new bite, finishes a draft or edits a saved bite.
 * @param {string} kind - The SheetKind of `bite`.
 * @param {object} bite
 * @param {object} session
 * @param {object[]} rods - The rods of the session. Without any, saving adds a blank rod 1.
 * @param {function} onClose
 */
const BiteFormSheet = ({ kind, bite, session, rods, onClose }) => {
  const isNew = kind === SheetKind.NEW_BITE;
  const isSaved = kind === SheetKind.SAVED_BITE;
  const canStoreDraft = !isSaved && isSessionActive(session);

  const { biteService, rodService } = useServices();
  const { weightUnit } = useDisplayFormats();
  const form = useValidatedForm((formats) => createBiteForm({ bite, session }, formats));
  const { attachPhoto, isPicking, hasCameraDraft, captureTime } = useBitePhoto({
    form,
    bite,
    canStoreDraft,
  });
  const sheetRef = useRef(null);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  const showSavedToast = (savedBite, { isNewPersonalBest }) => {
    if (isNewPersonalBest) {
      const title = formatPersonalBest(savedBite, weightUnit);
      showToast({ variant: 'info', icon: 'trophy', title, message: t`Bite saved.` });
    } else {
      showToast({ variant: 'success', title: t`Bite saved` });
    }
  };

  const handleSaveBite = () =>
    form.submitForm(async (editedBite) => {
      if (rods.length === 0) {
        await rodService.addBlankRod(session.id, bite.rodId);
      }
      const result = await biteService.saveBite(editedBite);
      sheetRef.current?.close();
      // The offer on the rod's card confirms the save itself.
      if (!result.hasRestartOffer) {
        showSavedToast(editedBite, result);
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

  const removeButton = {
    title: isSaved ? t`Delete` : t`Discard`,
    variant: 'danger',
    onPress: () => setIsConfirmingRemoval(true),
  };
  const postponeButton = canStoreDraft && {
    title: t`Finish later`,
    disabled: isPicking,
    onPress: handleFinishLater,
  };
  const saveButton = {
    title: t`Save`,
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
        title={getSheetTitle(kind)}
        hasFixedHeight
        footer={footer}
        hasChanges={form.isDirty || hasCameraDraft || isPicking}
        onOpen={isSaved ? undefined : () => form.setFocus('weight')}
        onDiscard={handleDiscardChanges}
        onClose={onClose}
      >
        {rods.length > 1 && <RodField form={form} rods={rods} />}
        <BiteSetup form={form} storedBite={isNew ? null : bite} session={session} rods={rods} />
        <GrowOnlyColumn>
          <BiteFields form={form} />
          <SpeciesField form={form} />
          <PhotoField form={form} isPicking={isPicking} onPick={attachPhoto} />
          {captureTime && (
            <CaptureTimeOffer form={form} captureTime={captureTime} session={session} />
          )}
          <CommentField form={form} />
        </GrowOnlyColumn>
      </AppSheet>
      {isConfirmingRemoval && (
        <DeleteDialog
          title={isSaved ? t`Delete this bite?` : t`Discard this bite?`}
          message={
            bite.photoFileName
              ? t`Its photo is deleted too. This can’t be undone.`
              : t`This can’t be undone.`
          }
          confirmTitle={isSaved ? t`Delete bite` : t`Discard bite`}
          cancelTitle={t`Keep bite`}
          onConfirm={handleRemoveBite}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
};

export default BiteFormSheet;
