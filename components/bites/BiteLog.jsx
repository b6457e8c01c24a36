import { SectionList, StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { groupBitesByDay } from '../../domain/bites';
import { formatWeekdayDate } from '../../domain/timeFormats';
import { getCatchTime } from '../../domain/zonedTime';
import AppText from '../common/AppText';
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

/**
 * Scrolls a whole screen around a virtualized list of bites. Other props go to `SectionList`.
 * @param {object[]} [bites] - In chronological order; undefined while loading.
 * @param {function} onEditBite - Receives the bite.
 * @param {function} onViewPhoto - Receives the id of the bite.
 */
const BiteLog = ({ bites, onEditBite, onViewPhoto, ...listProps }) => {
  const sections = buildSections(bites ?? []);

  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      windowSize={7}
      renderSectionHeader={renderDayHeading}
      renderItem={({ item, index, section }) => (
        <BiteItem
          bite={item}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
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
  dayHeading: { paddingHorizontal: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.sm },
});

export default BiteLog;
