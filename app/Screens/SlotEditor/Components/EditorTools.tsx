import { View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Icon, type IconName } from '@Components/Icon';
import { Touchable, type TouchableProps } from '@Components/Touchable';
import { EDITOR } from '@Constants/Wording/editor';
import { isSpanFree } from '@Core/spans';
import { isBlank } from '@Core/text';
import { useEditor } from '@Hooks/useEditor';
import { useTheme } from '@Hooks/useTheme';
import { useSheet } from '../hooks/useSheet';
import { useSizes } from '../hooks/useSizes';
import { useStyles } from '../styles';

function Tool({ icon, label, ...rest }: TouchableProps & { icon: IconName; label: string }) {
  const styles = useStyles();
  const palette = useTheme();
  const { oneLine, hasToolIcons, toolRows } = useSizes();
  const colour = rest['aria-expanded'] ? palette.accentText : palette.ink;
  return (
    <Touchable aria-label={label} style={[styles.tool, toolRows > 1 && styles.half]} {...rest}>
      {hasToolIcons && <Icon name={icon} size={16} colour={colour} />}
      <AppText variant="caption" colour={colour} {...oneLine}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function EditorTools(props: { choosingTask: boolean; onTask: () => void }) {
  const send = useEditor();
  const hours = useSheet(({ edit }) => edit.span.hours);
  const isFree = useSheet(({ edit }, slots) => isSpanFree(slots, edit.span));
  const hasNoWords = useSheet(({ edit }) => isBlank(edit.text)) && isFree;
  return (
    <View style={useStyles().tools}>
      <Tool
        icon="link-outline"
        label={EDITOR.task}
        aria-expanded={props.choosingTask}
        onPress={props.onTask}
      />
      <Tool
        icon="swap-vertical"
        label={EDITOR.move}
        disabled={hasNoWords}
        onPress={() => send({ type: 'pickUp' })}
      />
      <Tool
        icon="repeat"
        label={EDITOR.makeRoutine}
        disabled={hasNoWords}
        onPress={() => send({ type: 'makeRoutine' })}
      />
      <Tool
        icon="trash-outline"
        label={EDITOR.clear(hours)}
        disabled={isFree}
        onPress={() => send({ type: 'clear' })}
      />
    </View>
  );
}
