import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import NoRodsCard from '../../components/rods/NoRodsCard';
import ReminderBanner from '../../components/rods/ReminderBanner';
import { spacing } from '../../config/theme';
import { useAppStore } from '../../hooks/useAppStore';
import ActiveRod from './active-rod';

const selectRodIds = (state) => state.rods.map((rod) => rod.id);

/**
 * The reminder banner and the rod cards of the active session, below its children.
 * @param {object} ref - Receives the root view.
 * @param {object} sheetActions - From `useSessionSheet`.
 * @param {function} onOfferAppear - Receives the view of a new restart offer.
 */
const RodDashboard = ({ ref, sheetActions, onOfferAppear, children }) => {
  const rodIds = useAppStore(useShallow(selectRodIds));

  return (
    <View ref={ref} collapsable={false} style={styles.dashboard}>
      {children}
      <ReminderBanner />
      {rodIds.length === 0 && <NoRodsCard onAddRod={sheetActions.addRod} />}
      {rodIds.map((rodId) => (
        <ActiveRod
          key={rodId}
          rodId={rodId}
          sheetActions={sheetActions}
          onOfferAppear={onOfferAppear}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  dashboard: { gap: spacing.md, padding: spacing.md },
});

export default RodDashboard;
