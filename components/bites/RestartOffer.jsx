import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { formatPersonalBest } from '../../domain/bites';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import ButtonPair from '../common/ButtonPair';
import ToastCard from '../overlays/ToastCard';

/**
 * Confirms a new bite and offers to restart its rod.
 * @param {number} rodNumber
 * @param {?number} personalBestGrams - The weight when the bite is a new personal best.
 * @param {function} onAccept
 * @param {function} onDecline
 * @param {function} onLayout
 */
const RestartOffer = ({ rodNumber, personalBestGrams, onAccept, onDecline, onLayout }) => {
  const { weightUnit } = useDisplayFormats();
  const question = `Restart the timer for rod ${rodNumber}?`;
  const { variant, icon, title, message } =
    personalBestGrams === null
      ? { variant: 'success', title: 'Bite saved', message: question }
      : {
          variant: 'info',
          icon: 'trophy',
          title: formatPersonalBest(personalBestGrams, weightUnit),
          message: `Bite saved. ${question}`,
        };

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  return (
    <View style={styles.offer} onLayout={onLayout}>
      <ToastCard variant={variant} icon={icon} title={title} message={message}>
        <ButtonPair
          size="regular"
          secondary={{ title: 'Not now', variant: 'surface', onPress: onDecline }}
          primary={{ title: 'Restart timer', icon: 'refresh', onPress: onAccept }}
        />
      </ToastCard>
    </View>
  );
};

const styles = StyleSheet.create({
  offer: { marginTop: -spacing.md, paddingBottom: spacing.md },
});

export default RestartOffer;
