import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { Text } from 'react-native';
import { useTheme } from '@Hooks/useTheme';
import { inkStyle, stylePer } from '@Utils/cachedStyles';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: string;
}

/**
 * Decoration only: the control around it carries the name. `Paper` has loaded the font, so this
 * draws the glyph itself, where the library would mount three components to check for the font.
 */
export const Icon = memo(function Icon({ name, size = 20, colour }: IconProps) {
  const palette = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[glyphStyle(size), inkStyle(colour ?? palette.ink)]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});

const glyphStyle = stylePer(
  (fontSize: number) =>
    ({ fontSize, fontFamily: Ionicons.getFontFamily(), userSelect: 'none' }) as const,
);
