import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE, themedStyles } from '../../styles/theme';

/** Holds a screen's main action above the keyboard. Short of room, it scrolls to that action. */
export function BottomBar({ children, seamless }: { children: ReactNode; seamless?: boolean }) {
  const styles = useStyles();
  const bar = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={bar}
      onLayout={() => bar.current?.scrollToEnd({ animated: false })}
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
