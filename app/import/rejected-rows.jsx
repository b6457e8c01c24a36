import { t } from '@lingui/core/macro';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Divider from '../../components/common/Divider';
import RejectionItem from '../../components/csv/RejectionItem';
import BackHeader from '../../components/layout/BackHeader';
import Screen from '../../components/layout/Screen';
import { spacing } from '../../config/theme';
import { useImportStore } from '../../hooks/useImportStore';

const getRowKey = ({ rowNumber }) => String(rowNumber);

const renderRejection = ({ item }) => <RejectionItem rejection={item} style={styles.item} />;

/** Lists every row that the current import leaves out. */
const RejectedRowsScreen = ({ navigation }) => {
  const { bottom } = useSafeAreaInsets();
  const rejections = useImportStore((state) => state.plan?.rejections);

  return (
    <Screen background="surface">
      <BackHeader title={t`Rows left out`} onBack={navigation.goBack} />
      <FlatList
        tabIndex={0}
        data={rejections}
        keyExtractor={getRowKey}
        renderItem={renderRejection}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.md }]}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  item: { paddingVertical: spacing.md },
});

export default RejectedRowsScreen;
