import { plural, t } from '@lingui/core/macro';
import { View } from 'react-native';
import { formatWeight } from '../../domain/weight';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import AppText from '../common/AppText';
import IconLabel from '../common/IconLabel';
import Weight from '../common/Weight';

const BiggestWeightText = ({ grams }) => {
  const weight = formatWeight(grams, useDisplayFormats().weightUnit);
  const label = t`Biggest ${weight}`;

  return useIsNarrowWindow() ? (
    <View accessible role="img" aria-label={label}>
      <IconLabel icon="fish" text={weight} variant="badge" color="primaryText" />
    </View>
  ) : (
    <AppText variant="badge" color="primaryText">
      {label}
    </AppText>
  );
};

/**
 * Displays the total weight and bite count at the end of a session's row.
 * @param {object} session - From `listSessions`.
 * @param {boolean} [showsBiggestWeight] - Adds the weight of the biggest fish, if one was landed.
 */
const SessionResult = ({ session, showsBiggestWeight = false }) => {
  const { totalWeightGrams, biggestWeightGrams, biteCount } = session;

  return (
    <>
      <Weight grams={totalWeightGrams} color={totalWeightGrams === 0 ? 'textMuted' : 'text'} />
      <AppText variant="detail" color="textMuted">
        {biteCount === 0 ? t`No bites` : plural(biteCount, { one: '# bite', other: '# bites' })}
      </AppText>
      {showsBiggestWeight && biggestWeightGrams !== null && (
        <BiggestWeightText grams={biggestWeightGrams} />
      )}
    </>
  );
};

export default SessionResult;
