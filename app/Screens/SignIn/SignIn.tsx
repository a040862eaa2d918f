import { useWindowDimensions, View } from 'react-native';
import { AppText, Caption } from '@Components/AppText';
import { Note } from '@Components/Note';
import { PrivacyLink } from '@Components/PrivacyLink';
import { SignInButtons } from '@Components/SignInButtons';
import { WholeScreen } from '@Components/WholeScreen';
import { SIGN_IN } from '@Constants/Wording/signIn';
import type { DeletionNotice } from '@Services/account/Device';
import { DaySketch } from './Components/DaySketch';
import { useStyles } from './styles';

export function SignIn({ deletion }: { deletion: DeletionNotice | null }) {
  const styles = useStyles();
  // Large text needs the sketch's room, to keep the buttons in sight.
  const hasSketch = useWindowDimensions().fontScale < 1.3;
  return (
    <WholeScreen>
      <View style={styles.welcome}>
        <View style={styles.words}>
          <AppText variant="title" role="heading">
            {SIGN_IN.appName}
          </AppText>
          <AppText ink="muted">{SIGN_IN.tagline}</AppText>
        </View>
        {deletion ? (
          <View role="alert" style={styles.words}>
            <Note icon="trash-outline" text={SIGN_IN.erased} />
            {deletion.hasNewWords && <Note icon="create-outline" text={SIGN_IN.newWordsKept} />}
          </View>
        ) : (
          hasSketch && <DaySketch />
        )}
      </View>
      <Caption style={styles.hint}>{SIGN_IN.hint}</Caption>
      <SignInButtons />
      <View style={styles.policy}>
        <PrivacyLink />
      </View>
    </WholeScreen>
  );
}
