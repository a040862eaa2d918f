import type { ComponentType } from 'react';
import { View, type ViewProps } from 'react-native';

export type BoxProps = Pick<ViewProps, 'style' | 'children'>;

/** A view that only lays out and paints. To anchor an absolute child, give it a `position`. */
export const Box: ComponentType<BoxProps> = View;
