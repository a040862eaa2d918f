import { useEffect } from 'react';
import { Icon } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { RADIUS, TAB_BAR } from '@Constants/Theme';
import { COMMON } from '@Constants/Wording/common';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { onLogThisHour } from '@Services/device/quickAction';
import { useLogThisHour } from '../hooks/useLogThisHour';

/** The raised "+". The quick action on the app's icon presses it too. */
export function PlusButton() {
  const palette = useTheme();
  const logThisHour = useLogThisHour();
  useEffect(() => onLogThisHour(logThisHour), [logThisHour]);

  return (
    <Touchable
      aria-label={COMMON.logAnHour}
      style={useStyles().plus}
      onPress={() => void logThisHour()}
    >
      <Icon name="add" size={32} colour={palette.onAccent} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  plus: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: TAB_BAR.plusSize,
    height: TAB_BAR.plusSize,
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accent,
    boxShadow: `0 0 14px ${palette.glow}`,
  },
}));
