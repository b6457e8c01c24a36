import { t } from '@lingui/core/macro';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import EmptyState from './EmptyState';

/**
 * Replaces the whole app, navigation included, after a failure.
 * @param {string} title
 * @param {string} message
 * @param {function} onRetry
 */
const FailureScreen = ({ title, message, onRetry }) => {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: colors.background, paddingTop: top, paddingBottom: bottom },
      ]}
    >
      <StatusBar style="auto" />
      <EmptyState
        isError
        title={title}
        message={message}
        action={{ title: t`Try again`, onPress: onRetry }}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
});

export default FailureScreen;
