import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import CatchPhoto from '../components/bites/CatchPhoto';
import IconButton from '../components/common/IconButton';
import ThemeProvider from '../components/common/ThemeProvider';
import Screen from '../components/layout/Screen';
import QueryPlaceholder from '../components/states/QueryPlaceholder';
import { spacing } from '../config/theme';
import { Appearance } from '../domain/appearance';
import { useLogQuery } from '../hooks/useLogQuery';

/** The full-screen photo of the bite with the route parameter `biteId`. It is always dark. */
const PhotoViewerScreen = ({ navigation, route }) => {
  const { biteId } = route.params;
  const { top, bottom } = useSafeAreaInsets();
  const query = useLogQuery(['bite', biteId], ({ biteService }) => biteService.getBite(biteId));

  return (
    <ThemeProvider appearance={Appearance.DARK}>
      <Screen background="photoBackground">
        <View style={[styles.content, { paddingTop: top, paddingBottom: bottom }]}>
          <View style={styles.closeButton}>
            <IconButton icon="close" label="Close" color="text" onPress={navigation.goBack} />
          </View>
          {query.data ? (
            <CatchPhoto bite={query.data} />
          ) : (
            <QueryPlaceholder
              query={query}
              errorTitle={t`Could not load this photo`}
              loadingLabel={t`Loading this photo`}
            />
          )}
        </View>
      </Screen>
    </ThemeProvider>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
  closeButton: { alignSelf: 'flex-start', margin: spacing.xs },
});

export default PhotoViewerScreen;
