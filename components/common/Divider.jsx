import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

/** Displays a horizontal line. */
const Divider = () => {
  const { colors } = useTheme();

  return <View style={{ height: 1, backgroundColor: colors.border }} />;
};

export default Divider;
