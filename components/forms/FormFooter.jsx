import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../config/theme';

/** Holds the buttons of a form, clear of the home indicator. */
const FormFooter = ({ children }) => {
  const { bottom } = useSafeAreaInsets();

  return <View style={[styles.footer, { paddingBottom: bottom + spacing.sm }]}>{children}</View>;
};

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});

export default FormFooter;
