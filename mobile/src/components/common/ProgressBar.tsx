import { View } from 'react-native';
import { SPACE, themedStyles } from '../../styles/theme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: {
    height: SPACE.s,
    borderRadius: SPACE.xs,
    overflow: 'hidden',
    backgroundColor: `${colors.outline}66`,
  },
  fill: { height: '100%', borderRadius: SPACE.xs, backgroundColor: colors.link },
}));
