import { View } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { themedStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { UserRound } from '../common/icons';

export function Avatar({ name, size }: { name: string | null; size: number }) {
  const styles = useStyles();
  const [initial] = splitGraphemes(name ?? '');
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, borderRadius: size / 2 }]}>
      {initial ? (
        <AppText
          variant="strong"
          color="onPrimary"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {initial.toUpperCase()}
        </AppText>
      ) : (
        <Icon shape={UserRound} color="onPrimary" size={size / 2} />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.primary,
  },
}));
