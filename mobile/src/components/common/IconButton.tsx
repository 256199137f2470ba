import { View } from 'react-native';
import { FLOATING_SHADOW, themedStyles, TOUCH_TARGET, type ColorName } from '../../styles/theme';
import { Icon } from './Icon';
import type { IconShape } from './icons';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends TappableProps {
  icon: IconShape;
  label: string;
  color?: ColorName;
  look?: 'floating' | 'primary';
}

export function IconButton({ icon, label, color, look, style, ...props }: Props) {
  const styles = useStyles();
  return (
    <Tappable {...props} aria-label={label} style={[styles.target, style]}>
      <View style={[styles.disc, look && styles[look]]}>
        <Icon shape={icon} color={look === 'primary' ? 'onPrimary' : color} size={look ? 20 : 22} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { width: 40, height: 40, borderRadius: 20, alignItems: 'center', justifyContent: 'center' },
  floating: { backgroundColor: colors.raised, boxShadow: FLOATING_SHADOW },
  primary: { backgroundColor: colors.primary },
}));
