import type { Photo } from '@askyonder/core';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { photoUrl } from '../../lib/photos';
import { useDevice } from '../../store/hooks';
import { layout } from '../../styles/layout';
import { RADIUS, themedStyles } from '../../styles/theme';

export function PhotoFrame({ uri, style }: { uri: string | null; style: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  return (
    <View style={[useStyles().frame, style]}>
      <Image
        source={uri}
        accessibilityLabel={t('photos.photo')}
        contentFit="cover"
        style={layout.fill}
      />
    </View>
  );
}

export function Thumbnail({ photo, style }: { photo: Photo; style: StyleProp<ViewStyle> }) {
  return (
    <PhotoFrame
      uri={photoUrl(useDevice().serverUrl, photo.object_key, 'thumbnail')}
      style={style}
    />
  );
}

const useStyles = themedStyles(colors => ({
  frame: { borderRadius: RADIUS.card, overflow: 'hidden', backgroundColor: colors.rule },
}));
