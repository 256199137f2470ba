import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { AppText } from './AppText';

const SEPARATOR = '•';

/** Short facts in a row. Each is its own text, so that one's direction cannot reorder the rest. */
export function MetaLine({ parts }: { parts: (string | null | undefined | false)[] }) {
  const shown = parts.filter(Boolean);
  return (
    <View style={[layout.wrap, styles.close]}>
      {shown.map((part, index) => (
        <View key={index} style={[layout.row, styles.close]}>
          <AppText variant="meta" numberOfLines={1} style={layout.shrink}>
            {part}
          </AppText>
          {index < shown.length - 1 && (
            <AppText aria-hidden variant="meta">
              {SEPARATOR}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ close: { columnGap: 5, maxWidth: '100%' } });
