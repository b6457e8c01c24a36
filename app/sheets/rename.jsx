import { plural, t } from '@lingui/core/macro';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import AppButton from '../../components/common/AppButton';
import AppText from '../../components/common/AppText';
import SuggestionField from '../../components/forms/SuggestionField';
import { getKindTexts } from '../../components/names/nameTexts';
import AppDialog from '../../components/overlays/AppDialog';
import AppSheet from '../../components/overlays/AppSheet';
import { createNameForm } from '../../domain/forms/nameForm';
import { findEntryByText } from '../../domain/names';
import { showToast } from '../../feedback/showToast';
import { useServices } from '../../hooks/useServices';
import { useValidatedForm } from '../../hooks/useValidatedForm';

/**
 * The sheet that renames a name, or merges it into another after a confirmation.
 * @param {object} entry - From `nameService.listNames`.
 * @param {object[]} mergeCandidates - From `listMergeCandidates`.
 * @param {function} onClose
 */
const RenameSheet = ({ entry, mergeCandidates, onClose }) => {
  const { nameService } = useServices();
  const form = useValidatedForm(() => createNameForm(entry));
  const sheetRef = useRef(null);
  const [targetName, setTargetName] = useState(null);
  const { name, sessionCount } = entry;

  const saveName = async (newName, toastTitle) => {
    await nameService.renameEntry(entry, newName);
    sheetRef.current?.close();
    showToast({ variant: 'success', title: toastTitle });
  };

  const handleSaveName = () => {
    const mergeTarget = findEntryByText(mergeCandidates, form.getValues('name'));
    if (!form.isDirty) {
      sheetRef.current?.close();
    } else if (mergeTarget) {
      Keyboard.dismiss();
      setTargetName(mergeTarget.name);
    } else {
      form.submitForm((newName) => saveName(newName, t`Renamed to “${newName}”`));
    }
  };

  const handleConfirmMerge = () => {
    setTargetName(null);
    form.submitForm(() => saveName(targetName, t`Merged into “${targetName}”`));
  };

  return (
    <>
      <AppSheet
        ref={sheetRef}
        title={getKindTexts(entry.kind).renameTitle}
        footer={<AppButton title={t`Save`} onPress={handleSaveName} />}
        hasChanges={form.isDirty}
        onClose={onClose}
      >
        <SuggestionField
          form={form}
          name="name"
          label={t`Name`}
          icon="pricetag-outline"
          suggestions={mergeCandidates.map((candidate) => candidate.name)}
        />
        <AppText variant="detail" color="textMuted">
          {plural(sessionCount, {
            one: 'The name changes in # session.',
            other: 'The name changes in all # sessions.',
          })}
        </AppText>
      </AppSheet>
      {targetName !== null && (
        <AppDialog
          icon="git-merge-outline"
          title={t`Merge into “${targetName}”?`}
          message={t`“${name}” becomes “${targetName}” everywhere, and their bites count together. This can’t be undone.`}
          actions={[
            { title: t`Merge`, onPress: handleConfirmMerge },
            { title: t`Cancel`, variant: 'neutral', onPress: () => setTargetName(null) },
          ]}
          onDismiss={() => setTargetName(null)}
        />
      )}
    </>
  );
};

export default RenameSheet;
