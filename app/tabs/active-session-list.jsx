import BiteLog from '../../components/bites/BiteLog';
import ActiveLogSummary from '../../components/sessions/ActiveLogSummary';
import { useAppStore } from '../../hooks/useAppStore';
import { useNavigationActions } from '../../hooks/useNavigationActions';
import { useScrollIntoView } from '../../hooks/useScrollIntoView';
import RodDashboard from './rod-dashboard';

/**
 * The scrolling part of the active session: its children, the rods and the bite log.
 * @param {object} logQuery - The result of `useSessionLog`.
 * @param {object} sheetActions - From `useSessionSheet`.
 */
const ActiveSessionList = ({ logQuery, sheetActions, children }) => {
  const hasRods = useAppStore((state) => state.rods.length > 0);
  const { viewPhoto } = useNavigationActions();
  const { listProps, headerRef, scrollIntoView } = useScrollIntoView();

  return (
    <BiteLog
      bites={logQuery.data?.bites}
      onEditBite={sheetActions.editBite}
      onViewPhoto={viewPhoto}
      ListHeaderComponent={
        <>
          <RodDashboard ref={headerRef} sheetActions={sheetActions} onOfferAppear={scrollIntoView}>
            {children}
          </RodDashboard>
          {hasRods && <ActiveLogSummary logQuery={logQuery} />}
        </>
      }
      {...listProps}
    />
  );
};

export default ActiveSessionList;
