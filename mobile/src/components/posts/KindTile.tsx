import type { PostKind, PsaCategory, QuickQuestion } from '@askyonder/core';
import {
  CalendarDays,
  CircleQuestionMark,
  DoorClosed,
  DoorOpen,
  Hourglass,
  Megaphone,
  PackageSearch,
  PartyPopper,
  SquareParking,
  Tag,
  TriangleAlert,
  Users,
  type IconShape,
} from '../common/icons';
import { IconTile } from '../common/IconTile';

export const KIND_ICONS: Record<PostKind, IconShape> = {
  question: CircleQuestionMark,
  psa: Megaphone,
  event: CalendarDays,
};

export const CATEGORY_ICONS: Record<PsaCategory, IconShape> = {
  sale: Tag,
  closure: DoorClosed,
  hazard: TriangleAlert,
  lost_found: PackageSearch,
  lineup: Hourglass,
  event: PartyPopper,
  other: Megaphone,
};

export const QUICK_ICONS: Record<QuickQuestion, IconShape> = {
  line: Hourglass,
  open: DoorOpen,
  busy: Users,
  parking: SquareParking,
};

interface Props {
  kind: PostKind;
  category?: PsaCategory | null;
  dimmed?: boolean;
  size?: number;
}

export function KindTile({ kind, category, dimmed, size }: Props) {
  return (
    <IconTile
      icon={category ? CATEGORY_ICONS[category] : KIND_ICONS[kind]}
      color={dimmed ? 'placeholder' : `${kind}Text`}
      fill={dimmed ? 'rule' : `${kind}Tint`}
      size={size}
    />
  );
}
