import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '@Hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: string;
}

/** Decoration only: the control around it carries the name. */
export function Icon({ name, size = 20, colour }: IconProps) {
  const palette = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colour ?? palette.ink} />;
}
