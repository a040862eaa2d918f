import { StackActions, useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import type { GestureResponderEvent } from 'react-native';
import { View } from 'react-native';
import { AppText } from '@Components/AppText';
import { Icon, type IconName } from '@Components/Icon';
import { shieldTap } from '@Components/TapShield';
import { Touchable, type TouchableProps } from '@Components/Touchable';
import { EDITOR } from '@Constants/Wording/editor';
import { useTheme } from '@Hooks/useTheme';
import { useGridStore } from '@Stores/gridStore';
import type { StackRoutes } from '@Types/navigation';
import type { EditorPart } from '../hooks/useEditorValues';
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

function MoveTool({ session }: EditorPart) {
  const navigation = useNavigation();
  const { form } = session;
  const isBlank = useWatch({ control: form.control, compute: ({ text }) => text.trim() === '' });

  const move = (event: GestureResponderEvent) => {
    const { text, segmentId } = form.values;
    const held = { from: form.opened.address, text: text.trim(), segmentId };
    shieldTap(event);
    session.goTo(() => {
      useGridStore.setState({ held });
      navigation.goBack();
    });
  };
  return <Tool icon="swap-vertical" label={EDITOR.move} disabled={isBlank} onPress={move} />;
}

interface EditorToolsProps extends EditorPart {
  choosingTask: boolean;
  onTask: () => void;
}

export function EditorTools({ session, choosingTask, onTask }: EditorToolsProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { form } = session;

  const makeRoutine = () => {
    const { date, hour, slot } = form.opened.address;
    const { text, segmentId } = form.values;
    const params: StackRoutes['RoutineEditor'] = {
      prefill: { text: text.trim(), segmentId, date, hour, slot, hours: 1 },
    };
    session.goTo(() => navigation.dispatch(StackActions.replace('RoutineEditor', params)));
  };

  const clear = (event: GestureResponderEvent) => {
    shieldTap(event);
    session.clear();
  };

  return (
    <View style={styles.tools}>
      <Tool icon="link-outline" label={EDITOR.task} aria-expanded={choosingTask} onPress={onTask} />
      <MoveTool session={session} />
      <Tool icon="repeat" label={EDITOR.makeRoutine} onPress={makeRoutine} />
      <Tool icon="trash-outline" label={EDITOR.clear} onPress={clear} />
    </View>
  );
}
