import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

const SEPARATOR = '•';

/** Short facts on one line. Each is its own text, so that one script's direction cannot reorder the rest. */
export function MetaLine({ parts }: { parts: (string | null | undefined | false)[] }) {
  const shown = parts.flatMap(part => part || []);
  const longest = Math.max(...shown.map(part => part.length));
  return (
    <View style={styles.line}>
      {shown.map((part, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <AppText aria-hidden variant="meta">
              {SEPARATOR}
            </AppText>
          )}
          <AppText
            variant="meta"
            numberOfLines={1}
            style={part.length === longest ? styles.givesWayFirst : styles.givesWayLast}
          >
            {part}
          </AppText>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 5, overflow: 'hidden' },
  givesWayFirst: { flexShrink: 1 },
  givesWayLast: { flexShrink: 0, maxWidth: '45%' },
});
