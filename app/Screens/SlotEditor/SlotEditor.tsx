import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Sheet } from '@Components/Sheet';
import { EDITOR } from '@Constants/Wording/editor';
import { useEditorView } from '@Hooks/useEditor';
import { EditorFooter } from './Components/EditorFooter';
import { EditorHeader } from './Components/EditorHeader';
import { EditorOptions } from './Components/EditorOptions';
import { EntryField } from './Components/EntryField';
import { FieldFirst, Later } from './Components/Later';
import { LeaveGuard } from './Components/LeaveGuard';
import { PrecedingHours } from './Components/PrecedingHours';
import { UntilRow } from './Components/UntilRow';
import { useSheetNews } from './hooks/useSheetNews';
import { Sizes, sizesFor } from './hooks/useSizes';
import { useStyles } from './styles';

// Each part follows the editor's state by itself, so an event repaints only what differs.
export const SlotEditor = memo(function SlotEditor() {
  const styles = useStyles();
  const sizes = sizesFor(useWindowDimensions());
  useSheetNews();
  // A browser's Forward can bring the route back before any slot has been opened.
  if (!useEditorView(({ sheet }) => sheet !== undefined)) return null;

  return (
    <Sizes value={sizes}>
      <FieldFirst>
        <LeaveGuard>
          <Sheet isBare title={EDITOR.title}>
            <PrecedingHours />
            <EditorHeader />
            <Later height={sizes.heights.until}>
              <UntilRow />
            </Later>
            <View style={styles.body}>
              <EntryField />
              <EditorOptions />
            </View>
            <Later height={sizes.heights.footer}>
              <EditorFooter />
            </Later>
          </Sheet>
        </LeaveGuard>
      </FieldFirst>
    </Sizes>
  );
});
