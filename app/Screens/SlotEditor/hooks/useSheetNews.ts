import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { shieldTap } from '@Components/TapShield';
import { useEditorStore } from '@Hooks/useEditor';
import { reportLabel } from '@Utils/changeLabels';
import { slotLabel } from '@Utils/dateLabels';

/** When the open sheet goes to a slot, this tells a screen reader and catches a second tap. */
export function useSheetNews(): void {
  const { view } = useEditorStore();
  useEffect(
    () =>
      view.subscribe(({ editor: { visit }, report }, before) => {
        if (!visit || !before.editor.visit || visit.id === before.editor.visit.id) return;
        shieldTap();
        const news = [
          report && report !== before.report && reportLabel(report, visit.at.date),
          // Elsewhere the heading is a live region.
          Platform.OS === 'ios' && slotLabel(visit.at),
        ].filter(Boolean);
        if (news.length > 0) AccessibilityInfo.announceForAccessibility(news.join('. '));
      }),
    [view],
  );
}
