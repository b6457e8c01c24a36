import { t } from '@lingui/core/macro';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import SectionHeading from '../common/SectionHeading';

/**
 * Displays the heading of a Stats card.
 * @param {string} title
 * @param {string} [subtitle]
 * @param {boolean} isOutdated - Adds a spinner, because the card still shows an earlier selection.
 */
const CardHeading = ({ title, subtitle, isOutdated }) => {
  const { colors } = useTheme();

  return (
    <View>
      <SectionHeading title={title} variant="subheading">
        {isOutdated && <ActivityIndicator color={colors.primary} aria-label={t`Updating`} />}
      </SectionHeading>
      {subtitle && (
        <AppText variant="caption" color="textMuted">
          {subtitle}
        </AppText>
      )}
    </View>
  );
};

export default CardHeading;
