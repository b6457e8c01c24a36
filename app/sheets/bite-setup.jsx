import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import SetupFields from '../../components/bites/SetupFields';
import SetupItem from '../../components/bites/SetupItem';
import { findBiteSetup, findMovedBiteSetup } from '../../domain/biteSetup';
import { useFormQuery } from '../../hooks/useLogQuery';
import { useSetupSuggestions } from '../../hooks/useSetupSuggestions';

const SuggestedSetupFields = ({ form, location }) => {
  const suggestions = useSetupSuggestions(location);

  return <SetupFields form={form} suggestions={suggestions} />;
};

/**
 * The setup in the bite sheet, which follows the chosen rod and time. Until the casts have loaded,
 * and if they fail to, it is that of the rod.
 * @param {object} form - From `useValidatedForm`.
 * @param {?object} storedBite - The draft or saved bite; null for a new one.
 * @param {object} session
 * @param {object[]} rods
 */
const BiteSetup = ({ form, storedBite, session, rods }) => {
  const { control, setValue } = form;
  const [isEditing, setIsEditing] = useState(false);
  // Timer commands add casts without invalidating any query, so each sheet reads them itself.
  const { data: casts } = useFormQuery(['casts', session.id], ({ sessionService }) =>
    sessionService.listCasts(session.id),
  );
  const [rodId, catchTime] = useWatch({ control, name: ['rodId', 'catchTime'] });
  const bite = { rodId, caughtAt: catchTime.time, hasTime: !catchTime.isDateOnly };
  const log = { session, rods, casts: casts ?? [] };
  const setup = storedBite ? findMovedBiteSetup(storedBite, bite, log) : findBiteSetup(bite, log);

  useEffect(() => {
    setValue('inheritedSetup', setup);
  }, [setValue, setup]);

  const handleEditSetup = () => {
    // The fields push the focused weight out of view.
    Keyboard.dismiss();
    setIsEditing(true);
  };

  return isEditing ? (
    <SuggestedSetupFields form={form} location={session.location} />
  ) : (
    <SetupItem setup={setup} onEdit={handleEditSetup} />
  );
};

export default BiteSetup;
