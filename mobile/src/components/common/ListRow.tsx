import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { SPACE } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconShape } from './icons';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Pick<
  TappableProps,
  'onPress' | 'role' | 'aria-checked' | 'disabled' | 'testID'
> {
  label: string;
  hint?: string;
  value?: string;
  icon?: IconShape;
  endIcon?: IconShape;
  danger?: boolean;
  /** A control at the end of a row that cannot itself be pressed. */
  children?: ReactNode;
}

export function ListRow({ label, hint, value, icon, endIcon, danger, children, ...press }: Props) {
  const content = (
    <>
      {icon && <Icon shape={icon} color={danger ? 'danger' : 'link'} />}
      <View style={[layout.fill, layout.wrap]}>
        <View style={styles.words}>
          <AppText color={danger ? 'danger' : 'text'}>{label}</AppText>
          {hint ? <AppText variant="meta">{hint}</AppText> : null}
        </View>
        {value ? <AppText variant="secondary">{value}</AppText> : null}
      </View>
      {endIcon && (
        <Icon shape={endIcon} color={press['aria-checked'] ? 'link' : 'placeholder'} size={18} />
      )}
      {children}
    </>
  );
  return press.onPress ? (
    <Tappable {...press} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View testID={press.testID} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 52,
    paddingVertical: 10,
  },
  words: { flexGrow: 1, flexShrink: 1 },
});
