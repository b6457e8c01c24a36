import { PortalProvider } from '@gorhom/portal';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SheetHostContext } from '../../context/SheetHostContext';

/** Displays sheets above its children, which screen readers skip while a sheet is open. */
const SheetHost = ({ children }) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <SheetHostContext value={setIsSheetOpen}>
      <PortalProvider>
        <View collapsable={false} aria-hidden={isSheetOpen} style={styles.screens}>
          {children}
        </View>
      </PortalProvider>
    </SheetHostContext>
  );
};

const styles = StyleSheet.create({
  screens: { flex: 1 },
});

export default SheetHost;
