import { useCallback, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { SegmentTiles } from '@Components/SegmentPicker';
import { shieldTap } from '@Components/TapShield';
import { useEditor } from '@Hooks/useEditor';
import { useScrollBack } from '../hooks/useScrollBack';
import { useSheet } from '../hooks/useSheet';
import { useSizes } from '../hooks/useSizes';
import { hintOf } from '../sheetWording';
import { useStyles } from '../styles';
import { EditorNotes } from './EditorNotes';
import { EditorTools } from './EditorTools';
import { Later } from './Later';
import { Suggestions } from './Suggestions';
import { TaskLinks } from './TaskLinks';

/** Longer text is a note, which no chip completes, so it gets the chips' room. */
const LONGEST_PHRASE = 60;

function Colours() {
  const send = useEditor();
  const onPick = useCallback((id: string) => send({ type: 'pickSegment', id }), [send]);
  return <SegmentTiles selectedId={useSheet(({ edit }) => edit.segmentId)} onPick={onPick} />;
}

interface ChipRowProps {
  height: number;
  choosingTask: boolean;
  onChosen: () => void;
}

/** The line under the field: the entry's task, or else chips for a new entry. */
function ChipRow({ height, choosingTask, onChosen }: ChipRowProps) {
  const styles = useStyles();
  const { mostScale } = useSizes();
  const scrolling = useScrollBack(({ editor }) => editor.visit?.edit);
  const isLinked = useSheet(({ edit }) => edit.taskId !== null);
  const isNew = useSheet(({ edit }) => edit.isNew);
  const hint = useSheet(hintOf);
  const showsTasks = choosingTask || isLinked;
  return (
    <View style={[styles.chipRow, { height }]}>
      {showsTasks || isNew ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
          {...scrolling}
        >
          {showsTasks ? <TaskLinks choosing={choosingTask} onChosen={onChosen} /> : <Suggestions />}
        </ScrollView>
      ) : (
        <AppText
          variant="small"
          ink="muted"
          numberOfLines={2}
          maxFontSizeMultiplier={mostScale}
          style={styles.hint}
        >
          {hint}
        </AppText>
      )}
    </View>
  );
}

const COLOURS = <Colours />;

/** All between the field and the buttons. Where it must scroll, an arrow says so. */
export function EditorOptions() {
  const styles = useStyles();
  const { chips, label, tiles, tools } = useSizes().heights;
  const visitId = useSheet(({ id }) => id);
  const [choosingIn, setChoosingIn] = useState<number>();
  const choosingTask = choosingIn === visitId;
  const isNote = useSheet(({ edit }) => edit.text.length > LONGEST_PHRASE && !edit.taskId);
  const hasChipRow = choosingTask || !isNote;
  const toggleTasks = () => setChoosingIn(choosingTask ? undefined : visitId);
  const onChosen = () => {
    shieldTap();
    setChoosingIn(undefined);
  };

  const [room, setRoom] = useState(Infinity);
  const [needed, setNeeded] = useState(0);
  const scrolling = useScrollBack(({ editor, problem }) => problem ?? editor.lastVisitId);
  const isCut = needed > room + 1;
  return (
    <View style={styles.options}>
      <ScrollView
        {...scrolling}
        persistentScrollbar
        contentContainerStyle={styles.scrolled}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => setNeeded(height)}
      >
        <EditorNotes />
        <Later height={(hasChipRow ? chips : label / 2) + tiles + tools}>
          {hasChipRow ? (
            <ChipRow height={chips} choosingTask={choosingTask} onChosen={onChosen} />
          ) : (
            <View style={styles.fills} />
          )}
          {COLOURS}
          <EditorTools choosingTask={choosingTask} onTask={toggleTasks} />
        </Later>
      </ScrollView>
      {isCut && (
        <View style={styles.more}>
          <View style={styles.moreArrow}>
            <Icon name="chevron-expand" size={14} />
          </View>
        </View>
      )}
    </View>
  );
}
