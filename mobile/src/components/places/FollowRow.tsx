import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useSetFollowingMutation } from '../../lib/places';
import { askForNotificationsOnce } from '../../notifications/permission';
import { useAppDispatch } from '../../store/hooks';
import { layout } from '../../styles/layout';
import { Chip } from '../common/Chip';
import { ErrorText } from '../common/ErrorText';
import { Bell, Check } from '../common/icons';

interface Props {
  placeId: string;
  following: boolean;
  /** What stands beside the Follow toggle. */
  children: ReactNode;
}

export function FollowRow({ placeId, following, children }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [setFollowing] = useSetFollowingMutation();
  const toggle = useAction(async () => {
    await setFollowing({ placeId, following: !following }).unwrap();
    if (!following) await dispatch(askForNotificationsOnce());
  });
  return (
    <View>
      <View style={layout.wrap}>
        <View style={layout.roomy}>{children}</View>
        <Chip
          role="checkbox"
          selected={following}
          icon={following ? Check : Bell}
          label={following ? t('places.following') : t('places.follow')}
          onPress={toggle.run}
          testID="place-follow-button"
        />
      </View>
      <ErrorText message={toggle.error} />
    </View>
  );
}
