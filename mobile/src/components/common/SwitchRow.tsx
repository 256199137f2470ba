import { Switch } from 'react-native';
import { COLORS, SPACE, useColors } from '../../styles/theme';
import { DirectionView } from './DirectionView';
import type { IconShape } from './icons';
import { ListRow } from './ListRow';

interface Props {
  label: string;
  hint?: string;
  icon?: IconShape;
  on: boolean;
  onChange(on: boolean): unknown;
  disabled?: boolean;
  testID: string;
}

export function SwitchRow({ on, onChange, disabled, testID, ...row }: Props) {
  const colors = useColors();
  return (
    <ListRow {...row}>
      <DirectionView direction="ltr">
        <Switch
          aria-label={row.label}
          accessibilityHint={row.hint}
          testID={testID}
          value={on}
          disabled={disabled}
          onValueChange={value => void onChange(value)}
          hitSlop={SPACE.sm}
          trackColor={{ false: colors.outline, true: colors.primary }}
          thumbColor={on ? COLORS.light.link : COLORS.light.background}
          ios_backgroundColor={colors.outline}
        />
      </DirectionView>
    </ListRow>
  );
}
