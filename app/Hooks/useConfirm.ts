import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useConfirmStore, type Question } from '@Stores/confirmStore';

/** Asks on a sheet, and resolves once the sheet has gone. Dismissing it means no. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  const navigation = useNavigation();
  return useCallback(
    (question) =>
      new Promise((answer) => {
        useConfirmStore.setState({ asked: { ...question, answer } });
        navigation.navigate('Confirm');
      }),
    [navigation],
  );
}
