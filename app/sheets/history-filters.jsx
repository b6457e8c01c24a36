import { plural, t } from '@lingui/core/macro';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import ButtonPair from '../../components/common/ButtonPair';
import SwitchField from '../../components/forms/SwitchField';
import LocationFilter from '../../components/history/LocationFilter';
import RangeFilters from '../../components/history/RangeFilters';
import AppSheet from '../../components/overlays/AppSheet';
import { createFilterForm } from '../../domain/forms/filterForm';
import { EMPTY_FILTERS } from '../../domain/history';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import { useFormQuery } from '../../hooks/useLogQuery';
import { useValidatedForm } from '../../hooks/useValidatedForm';

const queryLocations = ({ historyService }) => historyService.listLocations();

/** Returns how many sessions match the current input; null while it is invalid or loading. */
const useMatchCount = (form) => {
  const { weightUnit } = useDisplayFormats();
  const values = useWatch({ control: form.control });
  const { schema, buildResult } = form.definition;
  const filters = schema.isValidSync(values) ? buildResult(schema.cast(values)) : null;

  const query = useFormQuery(
    ['matchCount', filters, weightUnit],
    ({ historyService }) => filters && historyService.countSessions({ filters, weightUnit }),
  );
  return query.data ?? null;
};

/**
 * The sheet that filters History.
 * @param {object} filters
 * @param {function} onChange - Receives the new filters.
 * @param {function} onClose
 */
const HistoryFiltersSheet = ({ filters, onChange, onClose }) => {
  const { data: locations = [] } = useFormQuery(['historyLocations'], queryLocations);
  const form = useValidatedForm((formats) => createFilterForm(filters, formats));
  const matchCount = useMatchCount(form);
  const sheetRef = useRef(null);

  const applyFilters = (newFilters) => {
    onChange(newFilters);
    sheetRef.current?.close();
  };

  const footer = (
    <ButtonPair
      secondary={{ title: t`Clear filters`, onPress: () => applyFilters(EMPTY_FILTERS) }}
      primary={{
        title:
          matchCount === null
            ? t`Show sessions`
            : plural(matchCount, { one: 'Show # session', other: 'Show # sessions' }),
        onPress: () => form.submitForm(applyFilters),
      }}
    />
  );

  return (
    <AppSheet
      ref={sheetRef}
      title={t`Filters`}
      footer={footer}
      hasChanges={form.isDirty}
      onClose={onClose}
    >
      <LocationFilter form={form} locations={locations} />
      <View>
        <SwitchField form={form} name="hasBites" label={t`Has bites`} />
        <SwitchField form={form} name="hasPhotos" label={t`Has photos`} />
      </View>
      <RangeFilters form={form} />
    </AppSheet>
  );
};

export default HistoryFiltersSheet;
