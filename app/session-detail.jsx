import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import BiteLog from '../components/bites/BiteLog';
import AppButton from '../components/common/AppButton';
import Screen from '../components/layout/Screen';
import DeleteDialog from '../components/overlays/DeleteDialog';
import RodSection from '../components/rods/RodSection';
import SessionOverview from '../components/sessions/SessionOverview';
import SessionToolbar from '../components/sessions/SessionToolbar';
import QueryPlaceholder from '../components/states/QueryPlaceholder';
import { spacing, typography } from '../config/theme';
import { runCommand } from '../feedback/runCommand';
import { showToast } from '../feedback/showToast';
import { useAppStore } from '../hooks/useAppStore';
import { useLogQuery } from '../hooks/useLogQuery';
import { useNavigationActions } from '../hooks/useNavigationActions';
import { useServices } from '../hooks/useServices';
import { useSessionSheet } from '../hooks/useSessionSheet';
import SessionSheet from './sheets/session-sheet';

const SessionDetail = ({ log, onScroll }) => {
  const { session, rods, bites, casts } = log;
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const { rodService, sessionService } = useServices();
  const hasActiveSession = useAppStore((state) => state.activeSession !== null);
  const { viewPhoto } = useNavigationActions();
  const [sheet, sheetActions] = useSessionSheet(session);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const handleAddBite = () =>
    sheetActions.logBite(rods[0] ?? rodService.buildUnsavedRod(session.id));

  const handleDeleteSession = async () => {
    setIsConfirmingDelete(false);
    if (await runCommand(() => sessionService.removeSession(session.id))) {
      navigation.goBack();
      showToast({ variant: 'success', title: t`Session deleted` });
    }
  };

  const footer = (
    <View style={[styles.footer, { paddingBottom: bottom }]}>
      <RodSection log={log} onAddRod={sheetActions.addRod} onEditRod={sheetActions.editRod} />
      <View style={styles.actions}>
        {!hasActiveSession && (
          <AppButton
            title={t`Fish here again`}
            icon="repeat"
            onPress={() => navigation.navigate('NewSession', { location: session.location })}
          />
        )}
        <AppButton
          title={t`Delete session`}
          icon="trash-outline"
          variant="danger"
          onPress={() => setIsConfirmingDelete(true)}
        />
      </View>
    </View>
  );

  return (
    <>
      <BiteLog
        bites={bites}
        onEditBite={sheetActions.editBite}
        onViewPhoto={viewPhoto}
        // A bounce would open a gap between the toolbar and the summary.
        bounces={false}
        onScroll={onScroll}
        ListHeaderComponent={
          <SessionOverview
            log={log}
            onAddBite={handleAddBite}
            onEditNotes={sheetActions.editNotes}
          />
        }
        ListFooterComponent={footer}
      />
      {sheet && (
        <SessionSheet
          sheet={sheet}
          session={session}
          rods={rods}
          bites={bites}
          casts={casts}
          onClose={sheetActions.closeSheet}
        />
      )}
      {isConfirmingDelete && (
        <DeleteDialog
          title={t`Delete this session?`}
          message={t`Its rods, bites and photos are deleted too. This can’t be undone.`}
          confirmTitle={t`Delete`}
          cancelTitle={t`Keep session`}
          onConfirm={handleDeleteSession}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
};

/** The screen of the completed session with the route parameter `sessionId`. */
const SessionDetailScreen = ({ navigation, route }) => {
  const { sessionId } = route.params;
  const logQuery = useLogQuery(['sessionDetail', sessionId], async ({ sessionService }) => {
    const [log, casts] = await Promise.all([
      sessionService.getSessionLog(sessionId),
      sessionService.listCasts(sessionId),
    ]);
    return log && { ...log, casts };
  });
  const [isNameScrolledAway, setIsNameScrolledAway] = useState(false);

  const handleScrollLog = ({ nativeEvent }) =>
    setIsNameScrolledAway(nativeEvent.contentOffset.y > typography.headline.lineHeight);

  return (
    <Screen hasDarkHeader>
      <SessionToolbar
        title={isNameScrolledAway ? logQuery.data?.session.name : null}
        onBack={navigation.goBack}
        onEdit={() => navigation.navigate('EditSession', { sessionId })}
      />
      {logQuery.data ? (
        <SessionDetail log={logQuery.data} onScroll={handleScrollLog} />
      ) : (
        <QueryPlaceholder
          query={logQuery}
          errorTitle={t`Could not load this session`}
          loadingLabel={t`Loading this session`}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingHorizontal: spacing.md, paddingTop: spacing.lg },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});

export default SessionDetailScreen;
