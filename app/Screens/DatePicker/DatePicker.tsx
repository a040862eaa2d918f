import { useCallback, useState } from 'react';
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
import type { Found } from '@Services/entries/searchEntries';
import type { StackRoutes, StackScreenProps } from '@Types/navigation';
import { dateLabel } from '@Utils/dateLabels';
import { Calendar } from './Components/Calendar';
import { SearchResults } from './Components/SearchResults';
import { useLeftSearch, type LeftSearch } from './hooks/useLeftSearch';
import { usePicking } from './hooks/usePicking';
import { useStyles } from './styles';

interface ChoicesProps extends ReturnType<typeof usePicking> {
  params: StackRoutes['DatePicker'];
}

function Choices({ params, dismiss, pickDate, pickToday, pickEntry }: ChoicesProps) {
  const styles = useStyles();
  const { left, keep } = useLeftSearch(params);
  const [typed, setTyped] = useState(left?.typed ?? '');
  const restored = typed === left?.typed ? left : undefined;
  const visit = useCallback(
    (found: Found, search: LeftSearch) => {
      keep(search);
      void pickEntry(found);
    },
    [keep, pickEntry],
  );

  function retype(text: string) {
    keep(undefined);
    setTyped(text);
  }

  return (
    <>
      <View style={styles.search}>
        <TextBox
          aria-label={DAY.search}
          placeholder={DAY.search}
          value={typed}
          onChangeText={retype}
          autoFocus={params?.search}
          selectTextOnFocus={Boolean(restored)}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.searchField}
        />
        <IconButton
          icon={typed ? 'close-circle' : 'close'}
          label={typed ? DAY.clearSearch : COMMON.cancel}
          onPress={typed ? () => retype('') : dismiss}
        />
      </View>
      <View style={styles.body}>
        {isBlank(typed) ? (
          <Calendar onPick={pickDate} onToday={pickToday} />
        ) : (
          <SearchResults typed={typed} left={restored} onPick={visit} />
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
            <Choices params={route.params} {...picking} />
          </View>
        </View>
      </AboveKeyboard>
    </Blur>
  );
}
