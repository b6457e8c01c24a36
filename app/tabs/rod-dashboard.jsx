import { StyleSheet, View } from 'react-native';
import NoRodsCard from '../../components/rods/NoRodsCard';
import ReminderBanner from '../../components/rods/ReminderBanner';
import RodCard from '../../components/rods/RodCard';
import { spacing } from '../../config/theme';
import { selectBitesOnRod } from '../../domain/bites';
import { ReminderStatus } from '../../domain/reminders';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useSettingsCommands } from '../../hooks/useSettingsCommands';

/**
 * The reminder banner and the rod cards of the active session. Other props go to each `RodCard`.
 * @param {object[]} rods
 * @param {object[]} drafts
 * @param {function} onAddRod
 */
const RodDashboard = ({ rods, drafts, onAddRod, ...cardHandlers }) => {
  const { reminderService } = useServices();
  const { openSystemSettings } = useSettingsCommands();
  const reminderStatus = useAppStore((state) => state.reminderStatus);

  return (
    <View style={styles.dashboard}>
      {reminderStatus !== ReminderStatus.OK && (
        <ReminderBanner
          status={reminderStatus}
          onOpenSettings={openSystemSettings}
          onRetry={reminderService.refreshReminders}
        />
      )}
      {rods.length === 0 && <NoRodsCard onAddRod={onAddRod} />}
      {rods.map((rod) => (
        <RodCard key={rod.id} rod={rod} drafts={selectBitesOnRod(drafts, rod)} {...cardHandlers} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  dashboard: { gap: spacing.md, padding: spacing.md },
});

export default RodDashboard;
