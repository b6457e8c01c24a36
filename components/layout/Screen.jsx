import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';

const FocusedStatusBar = ({ style }) => useIsFocused() && <StatusBar style={style} />;

/**
 * The root of a screen: its background, side insets and status bar.
 * @param {boolean} [hasDarkHeader] - Requests light status bar content in the light theme too.
 * @param {string} [background] - A color token.
 */
const Screen = ({ hasDarkHeader = false, background = 'background', children }) => {
  const { colorScheme, colors } = useTheme();
  const { left, right } = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: colors[background], paddingLeft: left, paddingRight: right },
      ]}
    >
      <FocusedStatusBar style={hasDarkHeader || colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
});

export default Screen;
