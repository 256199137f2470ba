import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import { wordError } from '../../i18n/wordError';
import type { ApiError } from '../../lib/apiError';
import { useLocationPermission } from '../../location/hooks';
import { useAppNavigation } from '../../navigation/routes';
import { layout } from '../../styles/layout';
import { FLOATING_SHADOW, RADIUS, SPACE, themedStyles, useColors } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { CircleAlert, List, MapPinOff, Search } from '../common/icons';
import { Notice } from '../common/Notice';
import { OfflineNotice } from '../common/OfflineNotice';
import { Tappable } from '../common/Tappable';
import { FilterChips } from './FilterChips';

interface Props {
  isLoading: boolean;
  truncated: boolean;
  error: ApiError | null;
}

/** Search, filters and banners, floating over the top of the map. */
export function MapHeader({ isLoading, truncated, error }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const navigation = useAppNavigation();
  const permission = useLocationPermission();
  const locationAccess = useLocationAccess();
  return (
    <View style={styles.header}>
      <View style={styles.bar}>
        <Tappable
          testID="map-search-button"
          onPress={() => navigation.navigate('PlaceSearch')}
          style={styles.search}
        >
          {isLoading ? (
            <ActivityIndicator aria-hidden color={colors.link} />
          ) : (
            <Icon shape={Search} color="link" />
          )}
          <AppText color="placeholder" numberOfLines={1} style={layout.fill}>
            {t('places.search')}
          </AppText>
        </Tappable>
        <IconButton
          icon={List}
          label={t('map.list')}
          onPress={() => navigation.navigate('MapList')}
          testID="map-list-button"
        />
      </View>
      <FilterChips floating />
      <OfflineNotice floating />
      {error && error.code !== 'offline' && (
        <Notice tone="danger" icon={CircleAlert} message={wordError(error, t)} />
      )}
      {truncated && <Notice tone="floating" icon={Search} message={t('map.truncated')} />}
      {(permission === 'undecided' || permission === 'denied') && (
        <Notice
          testID="map-location-banner"
          tone="floating"
          icon={MapPinOff}
          message={t('map.locationBanner')}
          action={locationAccess}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  header: { gap: 6, pointerEvents: 'box-none' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.raised,
    boxShadow: FLOATING_SHADOW,
  },
  search: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 48,
    paddingStart: SPACE.m,
  },
}));
