import type { Place, Point } from '@askyonder/core';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { SPACE } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { MapPin, Pentagon } from '../common/icons';
import { IconTile } from '../common/IconTile';
import { Tappable } from '../common/Tappable';
import { PlaceMeta } from './PlaceMeta';

interface Props {
  place: Place;
  /** Distance is measured from here when the user's position is unknown. */
  origin?: Point | null;
  onPress(place: Place): void;
}

export function PlaceRow({ place, origin, onPress }: Props) {
  return (
    <Tappable onPress={() => onPress(place)} style={styles.row} testID="place-row">
      <IconTile icon={place.polygon ? Pentagon : MapPin} />
      <View style={layout.fill}>
        <AppText variant="strong" numberOfLines={2}>
          {place.name}
        </AppText>
        <PlaceMeta place={place} origin={origin} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.s },
});
