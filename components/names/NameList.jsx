import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../config/theme';
import { containsText } from '../../domain/text';
import AppText from '../common/AppText';
import MessageBlock from '../common/MessageBlock';
import SearchField from '../forms/SearchField';
import NameItem from './NameItem';

// A shorter list fits one screen.
const MIN_SEARCHABLE_ENTRY_COUNT = 9;

/** Returns one section for each location of `entries`. */
const buildSections = (entries) => {
  const sectionsByKey = new Map();
  for (const entry of entries) {
    if (!sectionsByKey.has(entry.locationKey)) {
      sectionsByKey.set(entry.locationKey, {
        key: entry.locationKey,
        title: entry.location,
        data: [],
      });
    }
    sectionsByKey.get(entry.locationKey).data.push(entry);
  }
  return [...sectionsByKey.values()];
};

const renderSectionHeader = ({ section }) => (
  <View style={styles.sectionHeader}>
    {section.title !== '' && (
      <AppText variant="heading" role="heading" style={styles.sectionTitle}>
        {section.title}
      </AppText>
    )}
  </View>
);

/**
 * Displays names as a virtualized list, swims and spots under their locations.
 * @param {object[]} entries - From `nameService.listNames`.
 * @param {function} onRename - Receives the pressed entry.
 */
const NameList = ({ entries, onRename }) => {
  const { bottom } = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  const isSearchable = entries.length >= MIN_SEARCHABLE_ENTRY_COUNT || searchText !== '';
  const matches = entries.filter(
    ({ name, location }) => containsText(name, searchText) || containsText(location, searchText),
  );

  const renderEntry = ({ item, index, section }) => (
    <NameItem
      entry={item}
      isFirst={index === 0}
      isLast={index === section.data.length - 1}
      onPress={onRename}
    />
  );

  return (
    <SectionList
      sections={buildSections(matches)}
      keyExtractor={(entry) => entry.id}
      renderItem={renderEntry}
      renderSectionHeader={renderSectionHeader}
      stickySectionHeadersEnabled={false}
      initialNumToRender={14}
      windowSize={7}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.md }]}
      ListHeaderComponent={
        <View style={styles.header}>
          {isSearchable && (
            <SearchField
              label={t`Search names`}
              placeholder={t`Search names`}
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
          {matches.length > 0 && (
            <AppText variant="detail" color="textMuted" style={styles.hint}>
              {t`Tap a name to rename or merge it.`}
            </AppText>
          )}
        </View>
      }
      ListEmptyComponent={
        <View style={styles.noMatches}>
          <MessageBlock title={t`No matches`} message={t`Try a shorter part of the name.`} />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  content: { padding: spacing.md },
  header: { gap: spacing.md },
  hint: { paddingHorizontal: spacing.xs },
  sectionHeader: { paddingTop: spacing.md },
  sectionTitle: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  noMatches: { padding: spacing.xl },
});

export default NameList;
