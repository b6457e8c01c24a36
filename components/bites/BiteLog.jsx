import { SectionList, StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { groupBitesByDay } from '../../domain/bites';
import { formatWeekdayDate } from '../../domain/timeFormats';
import { getCatchTime } from '../../domain/zonedTime';
import { usePersonalBestIds } from '../../hooks/usePersonalBestIds';
import { useTheme } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import Divider from '../common/Divider';
import BiteItem from './BiteItem';

const buildSections = (bites) =>
  groupBitesByDay(bites).map((day) => ({
    key: day.calendarDate,
    title: formatWeekdayDate(getCatchTime(day.bites[0])),
    data: day.bites,
  }));

const renderDayHeading = ({ section }) => (
  <AppText variant="badge" color="textMuted" style={styles.dayHeading}>
    {section.title}
  </AppText>
);

// The rows of a day join to form one card. The list renders every row again when its data changes,
// and the compiler's cache of the `BiteItem` element ends that render here.
const BiteRow = ({ bite, isFirst, isLast, isPersonalBest, onEdit, onViewPhoto }) => {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.row,
        { backgroundColor: colors.surface },
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
      ]}
    >
      {!isFirst && <Divider />}
      <BiteItem
        bite={bite}
        isPersonalBest={isPersonalBest}
        onEdit={onEdit}
        onViewPhoto={onViewPhoto}
      />
    </View>
  );
};

/**
 * Scrolls a whole screen around a virtualized list of bites. Other props go to `SectionList`.
 * @param {object[]} [bites] - In chronological order; undefined while loading.
 * @param {function} onEditBite - Receives the bite.
 * @param {function} onViewPhoto - Receives the id of the bite.
 */
const BiteLog = ({ bites, onEditBite, onViewPhoto, ...listProps }) => {
  const personalBestIds = usePersonalBestIds();
  const sections = buildSections(bites ?? []);

  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      windowSize={7}
      renderSectionHeader={renderDayHeading}
      renderItem={({ item, index, section }) => (
        <BiteRow
          bite={item}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          isPersonalBest={personalBestIds.includes(item.id)}
          onEdit={onEditBite}
          onViewPhoto={onViewPhoto}
        />
      )}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.md },
  row: { marginHorizontal: spacing.md, paddingHorizontal: spacing.md },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  dayHeading: { paddingHorizontal: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.sm },
});

export default BiteLog;
