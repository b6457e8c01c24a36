import { t } from '@lingui/core/macro';
import Badge from '../common/Badge';

/** Marks a fish that was lost. */
const LostBadge = () => (
  <Badge variant="danger" label={t({ message: 'Lost', context: 'outcome of a bite' })} />
);

export default LostBadge;
