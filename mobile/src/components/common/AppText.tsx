import type { Language } from '@askyonder/core';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { layout } from '../../styles/layout';
import { useColors, type ColorName } from '../../styles/theme';

const BEYOND_COMFORTAA: Language[] = ['ar', 'hi', 'ja', 'ko', 'zh-Hans'];

const variants = StyleSheet.create({
  title: { fontSize: 28, lineHeight: 38 },
  section: { fontSize: 18, lineHeight: 26 },
  button: { fontSize: 16, lineHeight: 22 },
  headline: { fontSize: 20, lineHeight: 28, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 23 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 20 },
  meta: { fontSize: 13, lineHeight: 18 },
  tag: { fontSize: 12, lineHeight: 17, fontWeight: '700' },
});
type Variant = keyof typeof variants;

export const displayFonts = StyleSheet.create({
  comfortaa: { fontFamily: 'Comfortaa-Bold' },
  system: { fontWeight: '700' },
});

const DISPLAY_VARIANTS: Variant[] = ['title', 'section', 'button'];
const QUIET_COLORS: Partial<Record<Variant, ColorName>> = {
  secondary: 'secondary',
  meta: 'placeholder',
};

interface Props extends TextProps {
  variant?: Variant;
  color?: ColorName;
  centered?: boolean;
}

export function AppText({ variant = 'body', color, centered, style, ...props }: Props) {
  const colors = useColors();
  const displayFont = BEYOND_COMFORTAA.includes(useLanguage())
    ? displayFonts.system
    : displayFonts.comfortaa;
  return (
    <Text
      maxFontSizeMultiplier={variant === 'title' ? 1.4 : 2}
      {...props}
      style={[
        variants[variant],
        DISPLAY_VARIANTS.includes(variant) && displayFont,
        centered ? layout.textCenter : layout.textStart,
        { color: colors[color ?? QUIET_COLORS[variant] ?? 'text'] },
        style,
      ]}
    />
  );
}
