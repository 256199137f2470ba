import { ActivityIndicator } from 'react-native';
import { layout } from '../../styles/layout';
import { RADIUS, SPACE, themedStyles, TOUCH_TARGET, useColors } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconShape } from './icons';
import { Tappable, type TappableProps } from './Tappable';

const LABEL_COLORS = { primary: 'onPrimary', outline: 'text', danger: 'danger' } as const;

interface Props extends TappableProps {
  label: string;
  look?: keyof typeof LABEL_COLORS;
  icon?: IconShape;
  busy?: boolean;
  compact?: boolean;
}

export function PillButton({
  label,
  look = 'primary',
  icon,
  busy,
  compact,
  disabled,
  style,
  ...props
}: Props) {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[look];
  return (
    <Tappable
      {...props}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.pill, compact && styles.compact, styles[look], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon shape={icon} color={color} size={18} />
      )}
      <AppText variant={compact ? 'label' : 'button'} color={color} centered style={layout.shrink}>
        {label}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    minHeight: 50,
    maxWidth: '100%',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.pill,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACE.m, paddingVertical: SPACE.xs },
  primary: { backgroundColor: colors.primary },
  outline: { borderWidth: 1, borderColor: colors.outline },
  danger: { borderWidth: 1, borderColor: colors.danger, backgroundColor: colors.dangerTint },
}));
