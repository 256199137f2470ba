import { View, type ViewProps } from 'react-native';
import { useDirection } from '../../i18n/useLanguage';

/**
 * Lays out its children in the language's direction, or in a given one. The root and each dialog
 * need one, because `I18nManager` only changes direction on a restart.
 */
export function DirectionView({
  direction,
  style,
  ...props
}: ViewProps & { direction?: 'ltr' | 'rtl' }) {
  const languageDirection = useDirection();
  const dir = direction ?? languageDirection;
  return <View {...{ ...props, dir }} style={[style, { direction: dir }]} />;
}
