import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** A dialog floats above every screen, so it must not outstay its own when a link opens another. */
export function useCloseOnBlur(onClose: () => void) {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);
}
