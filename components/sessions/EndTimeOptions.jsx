import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { formatClockTime, formatWeekdayDate } from '../../domain/timeFormats';
import { getPhoneTime, getStartTime } from '../../domain/zonedTime';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import FieldFrame from '../forms/FieldFrame';
import RadioItem from '../forms/RadioItem';
import ZonedTimePicker from '../forms/ZonedTimePicker';

const EndOption = Object.freeze({ LAST_ACTIVITY: 'lastActivity', NOW: 'now', PICKED: 'picked' });

const formatEnd = (end, clockFormat) =>
  `${formatWeekdayDate(end)} ${formatClockTime(end, clockFormat)}`;

/**
 * Displays the choice of when a forgotten session ended. Nothing is selected at first.
 * @param {object} session
 * @param {?object} lastActivity - The zoned time of the last cast or bite.
 * @param {object} [end] - The chosen zoned time.
 * @param {?string} errorText
 * @param {function} onChange - Receives the zoned time.
 */
const EndTimeOptions = ({ session, lastActivity, end, errorText, onChange }) => {
  const { clockFormat } = useDisplayFormats();
  const nowText = useCurrentTime((now) => formatEnd(getPhoneTime(now), clockFormat));
  const [selectedOption, setSelectedOption] = useState(null);
  const [isPicking, setIsPicking] = useState(false);
  const suggestedEnd = lastActivity ?? getStartTime(session);
  const hasPickedEnd = selectedOption === EndOption.PICKED;

  const selectOption = (option, zonedTime) => {
    setIsPicking(false);
    setSelectedOption(option);
    onChange(zonedTime);
  };

  return (
    <FieldFrame errorText={errorText}>
      <View role="radiogroup" aria-label={t`End of the session`} style={styles.options}>
        <RadioItem
          title={formatEnd(suggestedEnd, clockFormat)}
          caption={lastActivity ? t`Your last cast or bite` : t`The start of the session`}
          isSelected={selectedOption === EndOption.LAST_ACTIVITY}
          onPress={() => selectOption(EndOption.LAST_ACTIVITY, suggestedEnd)}
        />
        <RadioItem
          title={t`Now`}
          caption={nowText}
          isSelected={selectedOption === EndOption.NOW}
          onPress={() => selectOption(EndOption.NOW, getPhoneTime(Date.now()))}
        />
        <RadioItem
          title={t`Another time`}
          caption={hasPickedEnd ? formatEnd(end, clockFormat) : t`Pick a date and time`}
          isSelected={hasPickedEnd}
          hasError={hasPickedEnd && Boolean(errorText)}
          onPress={() => setIsPicking(true)}
        />
      </View>
      {isPicking && (
        <ZonedTimePicker
          mode="datetime"
          title={t`Another time`}
          value={hasPickedEnd ? end : suggestedEnd}
          onConfirm={(pickedEnd) => selectOption(EndOption.PICKED, pickedEnd)}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  options: { gap: spacing.md },
});

export default EndTimeOptions;
