import { getWeightParts } from '../../domain/weight';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import Quantity from './Quantity';

/**
 * Displays a weight in the user's unit. Other props go to `Quantity`.
 * @param {number} grams
 */
const Weight = ({ grams, ...quantityProps }) => {
  const { weightUnit } = useDisplayFormats();

  return <Quantity parts={getWeightParts(grams, weightUnit)} {...quantityProps} />;
};

export default Weight;
