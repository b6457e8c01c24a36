import { t } from '@lingui/core/macro';
import ProgressBar from './ProgressBar';

/**
 * Displays how far a task is, also to screen readers.
 * @param {number} percent
 */
const TaskProgressBar = ({ percent }) => (
  <ProgressBar
    fraction={percent / 100}
    accessible
    role="progressbar"
    aria-label={t`Progress`}
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={percent}
  />
);

export default TaskProgressBar;
