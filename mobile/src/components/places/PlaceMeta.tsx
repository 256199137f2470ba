import type { Language, Place, Point } from '@askyonder/core';
import type { TFunction } from 'i18next';
import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import { usePosition } from '../../location/hooks';
import { MetaLine } from '../common/MetaLine';

/** Map data tags places with English words such as `fast_food`. A spreadsheet has its own wording. */
function categoryName(category: string, language: Language, t: TFunction) {
  const translated: Record<string, string> = t('placeCategory', { returnObjects: true });
  if (Object.hasOwn(translated, category)) return translated[category];
  if (!/^[a-z_]+$/.test(category)) return category;
  return language === 'en' ? upperFirst(category.replace(/_/g, ' ')) : null;
}

/** Category, street and distance: enough to tell two branches of a chain apart. */
export function PlaceMeta({ place, origin }: { place: Place; origin?: Point | null }) {
  const { t } = useTranslation();
  const format = useFormat();
  const position = usePosition();
  const category = categoryName(place.category ?? '', useLanguage(), t);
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
