import { StyleSheet, View } from 'react-native';
import AppText from '../common/AppText';

const MAX_UNSPLIT_LENGTH = 16;

/** Returns the last short words, such as " size 5" or " 18 mm", or else the last characters. */
const getNameEnd = (name) => (name.match(/ .{1,7}$/u) ?? name.match(/.{0,4}$/u))[0];

/**
 * Displays a bait or a hook on one line. One that is too long keeps its end, which usually is the
 * size, in whole words; `ellipsizeMode` alone cuts anywhere. Other props go to `AppText`.
 * @param {string} name
 */
const ShortenedName = ({ name, style, ...textProps }) => {
  if (name.length <= MAX_UNSPLIT_LENGTH) {
    return (
      <AppText numberOfLines={1} ellipsizeMode="middle" style={style} {...textProps}>
        {name}
      </AppText>
    );
  }
  const end = getNameEnd(name);
  const start = name.slice(0, name.length - end.length);

  return (
    <View style={[styles.row, style]}>
      <AppText numberOfLines={1} style={styles.start} {...textProps}>
        {start}
      </AppText>
      <AppText style={styles.end} {...textProps}>
        {end}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  start: { flexShrink: 1 },
  end: { flexShrink: 0 },
});

export default ShortenedName;
