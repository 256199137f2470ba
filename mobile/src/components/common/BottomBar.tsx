import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE, themedStyles } from '../../styles/theme';

/** Holds a screen's main action above the keyboard. With very large text it scrolls. */
export function BottomBar({ children, seamless }: { children: ReactNode; seamless?: boolean }) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      bounces={false}
      style={[styles.bar, !seamless && styles.ruled]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  bar: { flexGrow: 0, backgroundColor: colors.background },
  ruled: {
    maxHeight: '75%',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.rule,
  },
  content: { gap: SPACE.s, paddingHorizontal: SPACE.m, paddingVertical: SPACE.sm },
}));
