import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '@Components/AboveKeyboard';
import { AppText } from '@Components/AppText';
import { Backdrop } from '@Components/Backdrop';
import { Blur } from '@Components/Blur';
import { IconButton } from '@Components/IconButton';
import { TextBox } from '@Components/TextBox';
import { COMMON } from '@Constants/Wording/common';
import { DAY } from '@Constants/Wording/day';
import { isBlank } from '@Core/text';
import type { StackScreenProps } from '@Types/navigation';
import { dateLabel } from '@Utils/dateLabels';
import { Calendar } from './Components/Calendar';
import { SearchResults } from './Components/SearchResults';
import { usePicking } from './hooks/usePicking';
import { useStyles } from './styles';

function Choices({ dismiss, pickDate, pickToday, pickEntry }: ReturnType<typeof usePicking>) {
  const styles = useStyles();
  const [typed, setTyped] = useState('');
  return (
    <>
      <View style={styles.search}>
        <TextBox
          aria-label={DAY.search}
          placeholder={DAY.search}
          value={typed}
          onChangeText={setTyped}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.searchField}
        />
        <IconButton
          icon={typed ? 'close-circle' : 'close'}
          label={typed ? DAY.clearSearch : COMMON.cancel}
          onPress={typed ? () => setTyped('') : dismiss}
        />
      </View>
      <View style={styles.body}>
        {isBlank(typed) ? (
          <Calendar onPick={pickDate} onToday={pickToday} />
        ) : (
          <SearchResults typed={typed} onPick={pickEntry} />
        )}
      </View>
    </>
  );
}

/** Finds a date by the calendar or by what was written, to go there or to copy from it. */
export function DatePicker({ route }: StackScreenProps<'DatePicker'>) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const copyTo = route.params?.copyTo;
  const picking = usePicking(copyTo);

  return (
    <Blur style={styles.fills}>
      <AboveKeyboard>
        <View style={[styles.screen, { paddingTop: top }]}>
          <Backdrop onPress={picking.dismiss} style={StyleSheet.absoluteFill} />
          <View
            role="dialog"
            aria-label={copyTo ? DAY.copyFrom : DAY.chooseDate}
            onAccessibilityEscape={picking.dismiss}
            style={styles.card}
          >
            {copyTo && (
              <AppText variant="caption" style={styles.purpose}>
                {DAY.copyInto(dateLabel(copyTo, 'EEE d MMMM'))}
              </AppText>
            )}
            <Choices {...picking} />
          </View>
        </View>
      </AboveKeyboard>
    </Blur>
  );
}
