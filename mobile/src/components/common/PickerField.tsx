import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { RADIUS, SPACE, themedStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { ChevronRight, X, type IconShape } from './icons';
import type { NamedAction } from './Notice';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  icon: IconShape;
  value: string | null | undefined;
  placeholder?: string;
  error?: string;
  onPress(): void;
  clear?: NamedAction;
  testID: string;
}

/** Looks like an input, and opens a picker. */
export function PickerField({
  label,
  icon,
  value,
  placeholder,
  error,
  onPress,
  clear,
  testID,
}: Props) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View style={[styles.box, error !== undefined && styles.invalid]}>
        <Tappable
          aria-label={[label, value ?? placeholder].join(': ')}
          onPress={onPress}
          style={styles.opener}
          testID={`${testID}-button`}
        >
          <Icon shape={icon} color="link" />
          <AppText color={value ? 'text' : 'placeholder'} numberOfLines={2} style={layout.fill}>
            {value ?? placeholder}
          </AppText>
          {!clear && <Icon shape={ChevronRight} color="placeholder" size={18} />}
        </Tappable>
        {clear && (
          <IconButton icon={X} color="placeholder" {...clear} testID={`${testID}-clear-button`} />
        )}
      </View>
      <ErrorText message={error} testID={`${testID}-error`} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    minHeight: 48,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.s,
  },
}));
