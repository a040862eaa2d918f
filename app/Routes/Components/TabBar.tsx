import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@Components/AppText';
import { Icon, type IconName } from '@Components/Icon';
import { ScreenToast } from '@Components/Toast';
import { Touchable } from '@Components/Touchable';
import { SPACE, TAB_BAR } from '@Constants/Theme';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import type { TabRoutes } from '@Types/navigation';
import { NotchedBar } from './NotchedBar';
import { PlusButton } from './PlusButton';

const ICONS: Record<keyof TabRoutes, { on: IconName; off: IconName }> = {
  Day: { on: 'today', off: 'today-outline' },
  Week: { on: 'calendar', off: 'calendar-outline' },
  Wheel: { on: 'pie-chart', off: 'pie-chart-outline' },
  Account: { on: 'person', off: 'person-outline' },
};

type TabBarProps = Pick<BottomTabBarProps, 'state' | 'navigation'>;

export const TabBar = memo(function TabBar({ state, navigation }: TabBarProps) {
  const styles = useStyles();
  const palette = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.foot}>
      <ScreenToast />
      <View style={styles.dock}>
        <View style={{ paddingBottom: insets.bottom }}>
          <NotchedBar />
          <View role="tablist" style={styles.tabs}>
            {state.routes.map(({ key, name }, index) => {
              const selected = index === state.index;
              const icons = ICONS[name as keyof TabRoutes];
              const colour = selected ? palette.onBar : palette.onBarMuted;
              return (
                <Touchable
                  key={key}
                  role="tab"
                  aria-label={name}
                  aria-selected={selected}
                  onPress={() => navigation.navigate(name)}
                  style={[styles.tab, index === state.routes.length / 2 && styles.afterNotch]}
                >
                  <Icon name={selected ? icons.on : icons.off} size={22} colour={colour} />
                  <AppText
                    variant="small"
                    colour={colour}
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.3}
                  >
                    {name}
                  </AppText>
                </Touchable>
              );
            })}
          </View>
        </View>
        <PlusButton />
      </View>
    </View>
  );
});

const useStyles = themedStyles(() => ({
  foot: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  // The dock holds the raised "+" within its bounds, where Android delivers touches.
  dock: { paddingTop: TAB_BAR.plusRise, pointerEvents: 'box-none' },
  tabs: { height: TAB_BAR.height, flexDirection: 'row', paddingHorizontal: SPACE.s },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  afterNotch: { marginLeft: TAB_BAR.plusSize + SPACE.xl },
}));
