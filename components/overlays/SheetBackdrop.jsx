import { BottomSheetBackdrop } from '@gorhom/bottom-sheet';
import { useTheme } from '../../hooks/useTheme';

/** Dims the screen behind a sheet. Its props come from the sheet library. */
const SheetBackdrop = ({ style, ...backdropProps }) => {
  const { colors } = useTheme();

  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel="Close sheet"
      style={[style, { backgroundColor: colors.backdrop }]}
    />
  );
};

export default SheetBackdrop;
