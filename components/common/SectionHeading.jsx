import AppText from './AppText';
import Row from './Row';

/**
 * Displays a heading, with its children at the other end of the line.
 * @param {string} title
 * @param {string} [variant] - "heading" above cards, "subheading" inside one.
 */
const SectionHeading = ({ title, variant = 'heading', children }) => (
  <Row variant="spread">
    <AppText variant={variant} role="heading">
      {title}
    </AppText>
    {children}
  </Row>
);

export default SectionHeading;
