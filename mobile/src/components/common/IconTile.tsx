import { StyleSheet, View } from 'react-native';
import { useColors, type ColorName } from '../../styles/theme';
import { Icon } from './Icon';
import type { IconShape } from './icons';

interface Props {
  icon: IconShape;
  color?: ColorName;
  fill?: ColorName;
  size?: number;
}

export function IconTile({ icon, color = 'link', fill = 'tint', size = 40 }: Props) {
  const backgroundColor = useColors()[fill];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon shape={icon} color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
