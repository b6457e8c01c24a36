import { t } from '@lingui/core/macro';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { formatPersonalBest } from '../../domain/bites';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import AppIcon from '../common/AppIcon';
import AppText from '../common/AppText';
import ButtonPair from '../common/ButtonPair';
import Divider from '../common/Divider';
import Row from '../common/Row';

/**
 * Confirms a new bite on its rod's card, and offers to restart the timer.
 * @param {{bite: object, isPersonalBest: boolean}} offer
 * @param {function} onAccept
 * @param {function} onDecline
 * @param {function} onAppear - Receives the offer's view once it has a position.
 */
const RestartOffer = ({ offer: { bite, isPersonalBest }, onAccept, onDecline, onAppear }) => {
  const { weightUnit } = useDisplayFormats();
  const viewRef = useRef(null);
  const { rodNumber } = bite;
  const { icon, title, message } = isPersonalBest
    ? {
        icon: 'trophy',
        title: formatPersonalBest(bite, weightUnit),
        message: t`Bite saved. Restart the timer?`,
      }
    : { icon: 'checkmark-circle', title: t`Bite saved`, message: t`Restart the timer?` };

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  return (
    <View ref={viewRef} style={styles.offer} onLayout={() => onAppear(viewRef.current)}>
      <Divider />
      <Row gap="md">
        <AppIcon name={icon} size={24} color="primary" />
        <View accessible style={styles.texts}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="detail" color="textMuted">
            {message}
          </AppText>
        </View>
      </Row>
      <ButtonPair
        size="regular"
        secondary={{
          title: t`Not now`,
          'aria-label': t`Not now for rod ${rodNumber}`,
          style: styles.declineButton,
          onPress: onDecline,
        }}
        primary={{
          title: t`Restart timer`,
          'aria-label': t`Restart timer for rod ${rodNumber}`,
          icon: 'refresh',
          onPress: onAccept,
        }}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  offer: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: 2 },
  texts: { flex: 1 },
  declineButton: { flexGrow: 5 },
});

export default RestartOffer;
