import { StyleSheet, View } from 'react-native';
import { AppText } from '@Components/AppText';
import { SignInButtons } from '@Components/SignInButtons';
import { WholeScreen } from '@Components/WholeScreen';
import { SPACE } from '@Constants/Theme';
import { SIGN_IN } from '@Constants/Wording/signIn';
import { DaySketch } from './Components/DaySketch';

export function SignIn() {
  return (
    <WholeScreen>
      <View style={styles.welcome}>
        <View style={styles.words}>
          <AppText variant="title" role="heading">
            {SIGN_IN.appName}
          </AppText>
          <AppText ink="muted">{SIGN_IN.tagline}</AppText>
        </View>
        <DaySketch />
      </View>
      <AppText variant="caption" ink="muted" style={styles.hint}>
        {SIGN_IN.hint}
      </AppText>
      <SignInButtons />
    </WholeScreen>
  );
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, justifyContent: 'center', gap: SPACE.xl },
  words: { gap: SPACE.s },
  hint: { textAlign: 'center' },
});
