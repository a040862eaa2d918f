import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { Text } from 'react-native';
import { useTheme } from '@Hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

const GLYPH = { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' } as const;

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
      style={[GLYPH, { fontSize: size, color: colour ?? palette.ink }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});
