import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { RADIUS, SPACE, themedStyles } from '../../styles/theme';
import { AppText } from './AppText';

/** A rounded group of rows, with a rule between them. */
export function Panel({
  title,
  children,
  testID,
}: {
  title?: string;
  children: ReactNode;
  testID?: string;
}) {
  const styles = useStyles();
  return (
    <View style={layout.stack} testID={testID}>
      {title !== undefined && (
        <AppText role="heading" variant="section">
          {title}
        </AppText>
      )}
      <View style={styles.panel}>
        {Children.map(
          children,
          (row, index) => row && <View style={index > 0 && styles.ruled}>{row}</View>,
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  panel: {
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.floating,
    backgroundColor: colors.surface,
  },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.rule },
}));
