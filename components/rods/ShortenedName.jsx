import { StyleSheet, View } from 'react-native';
import AppText from '../common/AppText';

const MAX_UNSPLIT_LENGTH = 16;
// The end is the last short words, such as " size 5" or " 18 mm", or else the last characters.
const START_AND_END = /^(.+?)( .{1,7}|.{4})$/u;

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
  const [, start, end] = name.match(START_AND_END) ?? [name, name, ''];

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
