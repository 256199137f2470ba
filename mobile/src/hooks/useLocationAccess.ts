import { useTranslation } from 'react-i18next';
import { useLocationPermission } from '../location/hooks';
import { requestLocationPermission } from '../location/permission';
import { useAppDispatch, useDevice } from '../store/hooks';

/** The button that leads to precise location: the prompt while it can be shown, then the settings. */
export function useLocationAccess() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { system } = useDevice();
  return useLocationPermission() === 'undecided'
    ? { label: t('common.allow'), onPress: () => dispatch(requestLocationPermission()) }
    : { label: t('common.openSettings'), onPress: () => system.openSettings() };
}
