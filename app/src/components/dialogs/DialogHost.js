import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const SetDialogCountContext = createContext(null);

/**
 * Fills its parent, and hides `children` from screen readers while `isCovered`. `aria-modal` on
 * the covering view is not enough: it hides only siblings on iOS, and nothing on Android.
 */
export function CoverableView({ isCovered, style, children }) {
  return (
    <View
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      collapsable={false}
      style={[styles.fill, style]}
    >
      {children}
    </View>
  );
}

/** Draws every AppDialog above `children`. */
export function DialogHost({ children }) {
  const [dialogCount, setDialogCount] = useState(0);
  return (
    <SetDialogCountContext value={setDialogCount}>
      <Portal.Host>
        <CoverableView isCovered={dialogCount > 0}>{children}</CoverableView>
      </Portal.Host>
    </SetDialogCountContext>
  );
}

/** Tells the DialogHost, if there is one, that a dialog is open while the caller is mounted. */
export function useDialogRegistration() {
  const setDialogCount = useContext(SetDialogCountContext);
  useEffect(() => {
    setDialogCount?.((count) => count + 1);
    return () => setDialogCount?.((count) => count - 1);
  }, [setDialogCount]);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
