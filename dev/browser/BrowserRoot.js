import { useDirection } from '@hanjip/app/src/hooks/useLanguage';
import { StyleSheet, View } from 'react-native';

/** react-native-web resolves start and end styles from the `dir` prop, not from `direction`. */
export function BrowserRoot({ children }) {
  return (
    <View dir={useDirection()} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
