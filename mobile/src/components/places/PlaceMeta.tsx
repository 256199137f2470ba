import type { Place, Point } from '@askyonder/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { usePosition } from '../../location/hooks';
import { MetaLine } from '../common/MetaLine';

const asWords = (tag: string) => tag.replace(/_/g, ' ').replace(/^./, first => first.toUpperCase());

/** Category, street and distance: enough to tell two branches of a chain apart. */
export function PlaceMeta({ place, origin }: { place: Place; origin?: Point | null }) {
  const { t } = useTranslation();
  const format = useFormat();
  const position = usePosition();
  // Imported files bring categories of their own, which show as they came.
  const known: Record<string, string> = t('placeCategory', { returnObjects: true });
  const category =
    place.category &&
    (Object.hasOwn(known, place.category) ? known[place.category] : asWords(place.category));
  return (
    <MetaLine
      parts={[
        place.polygon ? t('area.drawn') : category,
        place.street,
        format.distance(position ?? origin ?? null, place),
      ]}
    />
  );
}
