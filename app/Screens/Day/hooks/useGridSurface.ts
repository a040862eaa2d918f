import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useLayoutEffect, useMemo, useRef } from 'react';
import { useWindowDimensions, type View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_APP_WIDTH, TAB_BAR } from '@Constants/Theme';
import { useClockStore } from '@Stores/clockStore';
import { useGridStore } from '@Stores/gridStore';
import type { GridSurface } from '../GridSurface';
import { columnsFor } from '../slotWidths';

/** Ties the surface to the list and the frame around it. It opens at the current hour. */
export function useGridSurface(surface: GridSurface) {
  const { bottom } = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const columns = useMemo(
    () => columnsFor(Math.min(width, MAX_APP_WIDTH), fontScale),
    [width, fontScale],
  );
  const frame = useRef<View>(null);
  const list = useRef<FlashListRef<number>>(null);
  const hasOpened = useRef(false);

  useLayoutEffect(() => {
    if (!frame.current || !list.current) return;
    const covered = bottom + TAB_BAR.height;
    return surface.attach({ frame: frame.current, list: list.current, columns, covered });
  }, [surface, bottom, columns]);

  useEffect(
    () =>
      useGridStore.subscribe(({ reveal }, before) => {
        if (!reveal || reveal === before.reveal) return;
        // A request often comes with a change of day or of text, whose rows are laid out first.
        requestAnimationFrame(() => {
          if (reveal === useGridStore.getState().reveal) surface.reveal(reveal.hour);
        });
      }),
    [surface],
  );

  return {
    columns,
    frameProps: { ref: frame, onLayout: () => surface.locate() },
    listProps: {
      ref: list,
      scrollEventThrottle: 16,
      onScroll: () => surface.noteScroll(),
      onCommitLayoutEffect() {
        if (hasOpened.current) return surface.keepPlace();
        hasOpened.current = true;
        surface.noteScroll();
        surface.reveal(useClockStore.getState().hour);
      },
    },
  };
}
