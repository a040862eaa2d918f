import { memo } from 'react';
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

const ICONS = { pickUp: 'swap-vertical', makeRoutine: 'repeat', clear: 'trash-outline' } as const;

/** Clear needs a saved entry in the selected hours. For the others, words in the field will do. */
const HoursTool = memo(function HoursTool({ type }: { type: keyof typeof ICONS }) {
  const send = useEditor();
  const label = useSheet(({ edit }) =>
    type === 'clear' ? EDITOR.clear(edit.span.hours) : EDITOR[type],
  );
  const disabled = useSheet(
    ({ edit }, slots) => isSpanFree(slots, edit.span) && (type === 'clear' || isBlank(edit.text)),
  );
  return (
    <Tool icon={ICONS[type]} label={label} disabled={disabled} onPress={() => send({ type })} />
  );
});

export function EditorTools(props: { choosingTask: boolean; onTask: () => void }) {
  return (
    <View style={useStyles().tools}>
      <Tool
        icon="link-outline"
        label={EDITOR.task}
        aria-expanded={props.choosingTask}
        onPress={props.onTask}
      />
      <HoursTool type="pickUp" />
      <HoursTool type="makeRoutine" />
      <HoursTool type="clear" />
    </View>
  );
}
