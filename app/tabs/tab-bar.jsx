import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import TabItem from '../../components/layout/TabItem';
import { countRodsInState, TimerState } from '../../domain/timer';
import { useAppStore } from '../../hooks/useAppStore';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useTheme } from '../../hooks/useTheme';

const describeTab = (routeName) =>
  ({
    Session: { label: t`Session`, icon: 'timer' },
    History: { label: t`History`, icon: 'albums' },
    Stats: { label: t`Stats`, icon: 'stats-chart' },
  })[routeName];

/** Replaces React Navigation's tab bar, whose fixed height clips large text. */
const TabBar = ({ state, navigation, insets }) => {
  const { colors } = useTheme();
  const rods = useAppStore((appState) => appState.rods);
  const dueRodCount = useCurrentTime((now) => countRodsInState(rods, TimerState.DUE, now));

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map(({ key, name }, index) => (
        <TabItem
          key={key}
          {...describeTab(name)}
          isSelected={index === state.index}
          dueRodCount={name === 'Session' ? dueRodCount : 0}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
});

export default TabBar;
