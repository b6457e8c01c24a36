import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../config/theme';
import { getElapsedMinutes } from '../../domain/time';
import { formatMinutes } from '../../domain/timeFormats';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import HeaderBackground from '../artwork/HeaderBackground';
import AppIcon from '../common/AppIcon';
import AppPressable from '../common/AppPressable';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import IconLabel from '../common/IconLabel';
import Row from '../common/Row';

// A longer name gets a smaller font, so that a default name fits beside the three icons.
const MAX_TITLE_LENGTH = 18;

const ElapsedTime = ({ startAt }) => {
  const text = useCurrentTime((now) => formatMinutes(getElapsedMinutes(startAt, now)));

  return <IconLabel icon="time-outline" text={text} variant="bodySmall" color="onHeaderMuted" />;
};

/**
 * Displays the name, location and elapsed time of the active session above its children.
 * @param {object} session
 * @param {function} onEdit - Called by a tap on the name.
 * @param {function} onEditNotes
 * @param {function} onRemindLater
 * @param {function} onOpenSettings
 */
const ActiveSessionHeader = ({
  session,
  onEdit,
  onEditNotes,
  onRemindLater,
  onOpenSettings,
  children,
}) => {
  const { top } = useSafeAreaInsets();
  const isNarrow = useIsNarrowWindow();
  const hasRoomForTitle = !isNarrow && session.name.length <= MAX_TITLE_LENGTH;

  const details = (
    <Row variant={isNarrow ? 'wrap' : 'line'} gap="md" style={styles.details}>
      <IconLabel
        icon="location-outline"
        text={session.location}
        variant="bodySmall"
        color="onHeaderMuted"
      />
      <View style={styles.elapsedTime}>
        <ElapsedTime startAt={session.startAt} />
      </View>
    </Row>
  );

  return (
    <HeaderBackground style={[styles.header, { paddingTop: top + spacing.xs }]}>
      <View style={styles.titleRow}>
        <View style={styles.texts}>
          <AppPressable
            aria-label={t`Edit session`}
            accessibilityValue={{ text: session.name }}
            onPress={onEdit}
            style={[styles.nameButton, !isNarrow && styles.nameAboveDetails]}
          >
            <AppText
              variant={hasRoomForTitle ? 'title' : 'subheading'}
              color="onHeader"
              role="heading"
              numberOfLines={isNarrow ? 2 : 1}
              style={styles.name}
            >
              {session.name}
            </AppText>
            <AppIcon name="create-outline" size={16} color="onHeaderMuted" />
          </AppPressable>
          {!isNarrow && details}
        </View>
        <IconButton
          icon={session.notes === '' ? 'document-text-outline' : 'document-text'}
          label={t`Session notes`}
          color="onHeader"
          onPress={onEditNotes}
        />
        <IconButton
          icon="moon-outline"
          label={t`Remind me later`}
          color="onHeader"
          onPress={onRemindLater}
        />
        <IconButton
          icon="settings-outline"
          label={t`Settings`}
          color="onHeader"
          onPress={onOpenSettings}
        />
        {isNarrow && <View style={styles.fullWidth}>{details}</View>}
      </View>
      {children}
    </HeaderBackground>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginLeft: spacing.xs,
    marginRight: -spacing.sm,
  },
  texts: { flex: 1 },
  fullWidth: { width: '100%', paddingRight: spacing.sm },
  nameButton: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // The touch target reaches down behind the details, so the header keeps its height.
  nameAboveDetails: { paddingBottom: spacing.xl, marginBottom: -spacing.xl },
  name: { flexShrink: 1 },
  details: { pointerEvents: 'none' },
  elapsedTime: { flexShrink: 0, maxWidth: '100%' },
});

export default ActiveSessionHeader;
