import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import LakeScene from '../../components/artwork/LakeScene';
import AppButton from '../../components/common/AppButton';
import MessageBlock from '../../components/common/MessageBlock';
import SectionHeading from '../../components/common/SectionHeading';
import Screen from '../../components/layout/Screen';
import ReminderBanner from '../../components/rods/ReminderBanner';
import BackupHint from '../../components/sessions/BackupHint';
import LakeHeader from '../../components/sessions/LakeHeader';
import SessionCard from '../../components/sessions/SessionCard';
import QueryPlaceholder from '../../components/states/QueryPlaceholder';
import { radii, spacing } from '../../config/theme';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useLogQuery } from '../../hooks/useLogQuery';
import { useNavigationActions } from '../../hooks/useNavigationActions';

const queryLastSession = ({ historyService }) => historyService.getLastSession();

/** The Session tab while no session is active. */
const NoSessionScreen = () => {
  const navigation = useNavigation();
  const { openSession } = useNavigationActions();
  const hasLargeText = useHasLargeText();
  const lastSessionQuery = useLogQuery(['lastSession'], queryLastSession);

  return (
    <Screen hasDarkHeader>
      <LakeHeader onOpenSettings={() => navigation.navigate('Settings')} />
      <ScrollView bounces={false}>
        <View style={[styles.scene, hasLargeText && styles.croppedScene]}>
          <LakeScene anchor="top" />
        </View>
        <View style={styles.content}>
          <ReminderBanner />
          <MessageBlock
            title={t`No session running`}
            titleVariant="headline"
            message={t`Set up your rods and get a reminder when each one is due a recast.`}
          />
          <AppButton
            title={t`New session`}
            icon="add"
            onPress={() => navigation.navigate('NewSession')}
          />
          <BackupHint />
          {lastSessionQuery.data && (
            <View style={styles.lastSession}>
              <SectionHeading title={t`Last session`} variant="subheading" />
              <SessionCard session={lastSessionQuery.data} onOpen={openSession} />
            </View>
          )}
          {lastSessionQuery.error && (
            <QueryPlaceholder
              variant="section"
              query={lastSessionQuery}
              errorTitle={t`Could not load your last session`}
            />
          )}
        </View>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  scene: {
    aspectRatio: 1.36,
    overflow: 'hidden',
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  croppedScene: { aspectRatio: 2 },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xl },
  lastSession: { gap: spacing.md, marginTop: spacing.md },
});

export default NoSessionScreen;
