import { selectBitesOnRod } from '../../domain/bites';
import { MAX_ROD_COUNT } from '../../domain/rods';
import AppButton from '../common/AppButton';
import ListCard from '../common/ListCard';
import NoticeCard from '../common/NoticeCard';
import SectionHeading from '../common/SectionHeading';
import RodItem from './RodItem';

/**
 * Displays the rods of a completed session with their bite counts.
 * @param {object[]} rods
 * @param {object[]} bites
 * @param {function} onAddRod
 * @param {function} onEditRod - Receives the rod.
 */
const RodSection = ({ rods, bites, onAddRod, onEditRod }) => (
  <>
    <SectionHeading title="Rods">
      {rods.length < MAX_ROD_COUNT && (
        <AppButton title="Add rod" icon="add" variant="tonal" size="regular" onPress={onAddRod} />
      )}
    </SectionHeading>
    {rods.length === 0 ? (
      <NoticeCard
        icon="timer-outline"
        title="No rods in this session"
        message="Add the ones you fished to keep your tactics."
      />
    ) : (
      <ListCard>
        {rods.map((rod) => (
          <RodItem
            key={rod.id}
            rod={rod}
            biteCount={selectBitesOnRod(bites, rod).length}
            onPress={onEditRod}
          />
        ))}
      </ListCard>
    )}
  </>
);

export default RodSection;
