import { StyleSheet } from 'react-native';
import { layout } from '../../styles/layout';
import { TOUCH_TARGET, type ColorName } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconShape } from './icons';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends TappableProps {
  label: string;
  icon?: IconShape;
  color?: ColorName;
}

export function TextButton({ label, icon, color = 'link', style, ...props }: Props) {
  return (
    <Tappable {...props} style={[styles.button, style]}>
      {icon && <Icon shape={icon} color={color} size={18} />}
      <AppText variant="label" color={color} style={layout.shrink}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
  },
});
