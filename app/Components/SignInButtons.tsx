import { View } from 'react-native';
import { SPACE } from '@Constants/Theme';
import { COMMON } from '@Constants/Wording/common';
import { SIGN_IN } from '@Constants/Wording/signIn';
import { SIGN_IN_METHODS } from '@Core/oauthClient';
import { useSignIn } from '@Hooks/useSignIn';
import { themedStyles } from '@Hooks/useTheme';
import { Button } from './Button';
import { Note } from './Note';

const LOOKS = {
  email: { kind: 'main', icon: 'mail-outline' },
  google: { kind: 'plain', icon: 'logo-google' },
} as const;

/** The two ways to sign in, under whatever stands in their way. */
export function SignInButtons() {
  const { attempt, connected, start } = useSignIn();
  const styles = useStyles();
  const running = attempt && !attempt.failure ? attempt.method : undefined;

  return (
    <View style={styles.buttons}>
      {attempt?.failure ? (
        <Note
          isError
          icon="alert-circle-outline"
          text={attempt.failure.message}
          action={{ label: COMMON.retry, onPress: attempt.failure.retry }}
        />
      ) : (
        !connected && <Note icon="cloud-offline-outline" text={SIGN_IN.connect} />
      )}
      {SIGN_IN_METHODS.map((method) => (
        <Button
          key={method}
          {...LOOKS[method]}
          label={SIGN_IN.methods[method]}
          busy={running === method}
          aria-busy={running === method}
          disabled={running !== undefined}
          onPress={() => void start(method)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(() => ({ buttons: { gap: SPACE.s } }));
