import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../config/theme';
import { getElapsedMinutes } from '../../domain/time';
import { formatMinutes } from '../../domain/timeFormats';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import HeaderBackground from '../artwork/HeaderBackground';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import IconLabel from '../common/IconLabel';
import Row from '../common/Row';

const ElapsedTime = ({ startAt }) => {
  const text = useCurrentTime((now) => formatMinutes(getElapsedMinutes(startAt, now)));

  return <IconLabel icon="time-outline" text={text} variant="bodySmall" color="onHeaderMuted" />;
};

/**
 * Displays the name, location and elapsed time of the active session above its children.
 * @param {object} session
 * @param {function} onEdit
 * @param {function} onOpenSettings
 */
const ActiveSessionHeader = ({ session, onEdit, onOpenSettings, children }) => {
  const { top } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();

  return (
    <HeaderBackground style={[styles.header, { paddingTop: top + spacing.xs }]}>
      <View style={styles.titleRow}>
        <View style={styles.texts}>
          <AppText
            variant="title"
            color="onHeader"
            role="heading"
            numberOfLines={fontScale > 1 ? 2 : 1}
          >
            {session.name}
          </AppText>
          <Row variant="wrap" gap="md">
            <IconLabel
              icon="location-outline"
              text={session.location}
              variant="bodySmall"
              color="onHeaderMuted"
            />
            <ElapsedTime startAt={session.startAt} />
          </Row>
        </View>
        <IconButton icon="create-outline" label="Edit session" color="onHeader" onPress={onEdit} />
        <IconButton
          icon="settings-outline"
          label="Settings"
          color="onHeader"
          onPress={onOpenSettings}
        />
      </View>
      {children}
    </HeaderBackground>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: spacing.xs,
    marginRight: -spacing.sm,
  },
  texts: { flex: 1 },
});

export default ActiveSessionHeader;
