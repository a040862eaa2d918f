import { Linking } from 'react-native';
import { SIGN_IN } from '@Constants/Wording/signIn';
import { usePrivacyPolicyUrl } from '@Hooks/useSignIn';
import { themedStyles } from '@Hooks/useTheme';
import { showFailure } from '@Utils/toasts';
import { Caption } from './AppText';
import { Touchable } from './Touchable';

/** Shows nothing until the server has named its operator's policy. */
export function PrivacyLink() {
  const styles = useStyles();
  const url = usePrivacyPolicyUrl();
  if (!url) return null;
  const open = () => Linking.openURL(url).catch(() => showFailure(SIGN_IN.noBrowser));
  return (
    <Touchable role="link" style={styles.link} onPress={() => void open()}>
      <Caption style={styles.label}>{SIGN_IN.privacyPolicy}</Caption>
    </Touchable>
  );
}

const useStyles = themedStyles(() => ({
  link: { alignSelf: 'center' },
  label: { textDecorationLine: 'underline' },
}));
