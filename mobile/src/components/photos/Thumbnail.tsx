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

interface Props {
  photo: Photo;
  style: StyleProp<ViewStyle>;
  /** For a frame so wide that the small file would look blurred. */
  sharp?: boolean;
}

export function Thumbnail({ photo, style, sharp }: Props) {
  return (
    <PhotoFrame
      uri={photoUrl(useDevice().serverUrl, photo.object_key, sharp ? 'full' : 'thumbnail')}
      style={style}
    />
  );
}

const useStyles = themedStyles(colors => ({
  frame: { borderRadius: RADIUS.card, overflow: 'hidden', backgroundColor: colors.rule },
}));
