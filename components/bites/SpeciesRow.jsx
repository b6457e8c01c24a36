import { StyleSheet } from 'react-native';
import { typography } from '../../config/theme';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import AppText from '../common/AppText';
import Row from '../common/Row';
import SplitRow from '../common/SplitRow';
import PersonalBestBadge from './PersonalBestBadge';

const MIN_CONTENT_WIDTH = 100;
const AVERAGE_CHARACTER_WIDTH_EM = 0.59;

const estimateLongestWordWidth = (text, fontSize) =>
  Math.max(...text.split(' ').map((word) => word.length)) * AVERAGE_CHARACTER_WIDTH_EM * fontSize;

/**
 * Displays a species name above its children. `trailing` moves to its own line when it would force
 * a line break inside a word, such as "Schuppenkarpfen".
 * @param {string} name - From `formatSpecies`.
 * @param {boolean} [isPersonalBest]
 * @param {ReactNode} trailing
 */
const SpeciesRow = ({ name, isPersonalBest = false, trailing, children }) => {
  const variant = useIsNarrowWindow() ? 'label' : 'subheading';
  const wordWidth = estimateLongestWordWidth(name, typography[variant].fontSize);

  return (
    <SplitRow trailing={trailing} minContentWidth={Math.max(MIN_CONTENT_WIDTH, wordWidth)}>
      <Row variant="wrap">
        <AppText variant={variant} style={styles.name}>
          {name}
        </AppText>
        {isPersonalBest && <PersonalBestBadge variant="short" />}
      </Row>
      {children}
    </SplitRow>
  );
};

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
});

export default SpeciesRow;
