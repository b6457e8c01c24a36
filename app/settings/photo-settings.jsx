import { t } from '@lingui/core/macro';
import ListCard from '../../components/common/ListCard';
import SwitchItem from '../../components/common/SwitchItem';
import { useAppStore } from '../../hooks/useAppStore';
import { useSettingsCommands } from '../../hooks/useSettingsCommands';

/** The switch of Settings that adds camera originals to the photo library. */
const PhotoSettings = () => {
  const { savePreference } = useSettingsCommands();
  const savesToLibrary = useAppStore((state) => state.preferences.savesToLibrary);

  return (
    <ListCard>
      <SwitchItem
        icon="images-outline"
        label={t`Save to photo library`}
        description={t`Keeps camera photos at full size`}
        value={savesToLibrary}
        onChange={(value) => savePreference('savesToLibrary', value)}
      />
    </ListCard>
  );
};

export default PhotoSettings;
