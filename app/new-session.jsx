import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import BackHeader from '../components/layout/BackHeader';
import Screen from '../components/layout/Screen';
import PreviousRodsCard from '../components/sessions/PreviousRodsCard';
import QueryPlaceholder from '../components/states/QueryPlaceholder';
import { buildNewSessionDetails, createSessionForm } from '../domain/forms/sessionForm';
import { isSameText } from '../domain/text';
import { useFormScreen } from '../hooks/useFormScreen';
import { useFormQuery } from '../hooks/useLogQuery';
import { useServices } from '../hooks/useServices';
import { useValidatedForm } from '../hooks/useValidatedForm';
import { openSessionTab } from './navigation';
import SessionForm from './session-form';

/** The screen that starts a session. "Fish here again" passes the route parameter `location`. */
const NewSessionScreen = ({ navigation, route }) => {
  const initialLocation = route.params?.location ?? '';
  const { sessionService } = useServices();
  const form = useValidatedForm((formats) =>
    createSessionForm(buildNewSessionDetails(initialLocation, Date.now()), [], formats),
  );
  const { saveForm, discardRequest } = useFormScreen(form, () => openSessionTab(navigation));
  const location = useWatch({ control: form.control, name: 'location' });
  const previousRodsQuery = useFormQuery(['previousRods', location], () =>
    sessionService.listPreviousRods(location),
  );
  const previousRods = previousRodsQuery.data ?? [];
  // The choice applies only to the location that it was made for.
  const [reuseLocation, setReuseLocation] = useState(initialLocation);
  const isReusingRods = isSameText(reuseLocation, location);

  const handleSaveSession = () =>
    saveForm((details) => sessionService.startSession(details, isReusingRods ? previousRods : []));

  return (
    <Screen>
      <BackHeader title={t`New session`} onBack={navigation.goBack} />
      <SessionForm form={form} discardRequest={discardRequest} onSave={handleSaveSession}>
        {previousRods.length > 0 && (
          <PreviousRodsCard
            rods={previousRods}
            value={isReusingRods}
            onChange={(isChosen) => setReuseLocation(isChosen ? location : '')}
          />
        )}
        {previousRodsQuery.error && (
          <QueryPlaceholder
            variant="section"
            query={previousRodsQuery}
            errorTitle={t`Could not load your last rods`}
          />
        )}
      </SessionForm>
    </Screen>
  );
};

export default NewSessionScreen;
