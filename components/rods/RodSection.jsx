import { t } from '@lingui/core/macro';
import { listFishedSetups } from '../../domain/rodHistory';
import { MAX_ROD_COUNT } from '../../domain/rods';
import AppButton from '../common/AppButton';
import ListCard from '../common/ListCard';
import NoticeCard from '../common/NoticeCard';
import SectionHeading from '../common/SectionHeading';
import RodItem from './RodItem';

/**
 * Displays the rods of a completed session with their setups.
 * @param {{session, rods, bites, casts}} log
 * @param {function} onAddRod
 * @param {function} onEditRod - Receives the rod.
 */
const RodSection = ({ log, onAddRod, onEditRod }) => (
  <>
    <SectionHeading title={t`Rods`}>
      {log.rods.length < MAX_ROD_COUNT && (
        <AppButton
          title={t`Add rod`}
          icon="add"
          variant="tonal"
          size="regular"
          onPress={onAddRod}
        />
      )}
    </SectionHeading>
    {log.rods.length === 0 ? (
      <NoticeCard
        icon="timer-outline"
        title={t`No rods in this session`}
        message={t`Add the ones you fished to keep your tactics.`}
      />
    ) : (
      <ListCard>
        {log.rods.map((rod) => (
          <RodItem
            key={rod.id}
            rod={rod}
            fishedSetups={listFishedSetups(rod, log)}
            onPress={onEditRod}
          />
        ))}
      </ListCard>
    )}
  </>
);

export default RodSection;
