import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Icon, type IconName } from '@Components/Icon';
import { Touchable, type TouchableProps } from '@Components/Touchable';
import { EDITOR } from '@Constants/Wording/editor';
import { slotAt } from '@Core/day';
import { addressesOf } from '@Core/spans';
import { isBlank, tidyText } from '@Core/text';
import { useDayStore } from '@Hooks/useDay';
import { useEditor, useEditorStore } from '@Hooks/useEditor';
import { useTheme } from '@Hooks/useTheme';
import { useGridStore } from '@Stores/gridStore';
import { useVisit } from '../hooks/useVisit';
import { useStyles } from '../styles';

function Tool({ icon, label, ...rest }: TouchableProps & { icon: IconName; label: string }) {
  const palette = useTheme();
  const colour = rest['aria-expanded'] ? palette.accentText : palette.muted;
  return (
    <Touchable aria-label={label} style={useStyles().tool} {...rest}>
      <Icon name={icon} size={16} colour={colour} />
      <AppText variant="caption" colour={colour}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Leaves the editor for another tool. Returns the visit that ended, unless that was refused. */
function useHandOver(to: 'move' | 'routine') {
  const { view, send } = useEditorStore();
  return () => {
    const { visit } = view.getState().editor;
    send({ type: 'handOver', to });
    return view.getState().editor.visit ? null : visit;
  };
}

function MoveTool() {
  const days = useDayStore();
  const handOver = useHandOver('move');
  const isEmpty = useVisit(({ values, span }) => span.hours === 1 && isBlank(values.text));

  const pickUp = () => {
    const from = handOver()?.span;
    const entry =
      from &&
      addressesOf(from)
        .map((at) => slotAt(days.slotsOn(at.date), at).entry)
        .find(Boolean);
    if (entry)
      useGridStore.setState({ held: { from, text: entry.text, segmentId: entry.segmentId } });
  };
  return <Tool icon="swap-vertical" label={EDITOR.move} disabled={isEmpty} onPress={pickUp} />;
}

function RoutineTool() {
  const navigation = useNavigation();
  const handOver = useHandOver('routine');

  const makeRoutine = () => {
    const visit = handOver();
    if (!visit) return;
    const { text, segmentId } = visit.values;
    navigation.navigate('RoutineEditor', {
      prefill: { ...visit.span, text: tidyText(text), segmentId },
    });
  };
  return <Tool icon="repeat" label={EDITOR.makeRoutine} onPress={makeRoutine} />;
}

export function EditorTools({
  choosingTask,
  onTask,
}: {
  choosingTask: boolean;
  onTask: () => void;
}) {
  const send = useEditor();
  return (
    <View style={useStyles().tools}>
      <Tool icon="link-outline" label={EDITOR.task} aria-expanded={choosingTask} onPress={onTask} />
      <MoveTool />
      <RoutineTool />
      <Tool icon="trash-outline" label={EDITOR.clear} onPress={() => send({ type: 'clear' })} />
    </View>
  );
}
