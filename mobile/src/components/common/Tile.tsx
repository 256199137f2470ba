import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../../styles/theme';

/** A rounded block on the surface colour. */
export function Tile({ tinted, style, ...props }: ViewProps & { tinted?: boolean }) {
  const styles = useStyles();
  return <View {...props} style={[styles.tile, tinted && styles.tinted, style]} />;
}

const useStyles = themedStyles(colors => ({
  tile: {
    gap: SPACE.s,
    padding: SPACE.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  tinted: { backgroundColor: colors.tint },
}));
