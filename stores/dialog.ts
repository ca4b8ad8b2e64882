import { create } from 'zustand';

type DialogChoice<V> = { value: V; label: string; danger?: boolean; testID?: string };

type Question<V> = {
  title: string;
  message?: string;
  choices: readonly DialogChoice<V>[];
  cancelLabel?: string;
};

type OpenDialog = Question<unknown> & { answer(value: unknown): void };

export const useDialog = create<{ open: OpenDialog | null }>(() => ({ open: null }));

/** Resolves to the chosen value, or to null where the dialog is dismissed or another replaces it. */
export function ask<V>(question: Question<V>): Promise<V | null> {
  useDialog.getState().open?.answer(null);
  return new Promise((resolve) => {
    const answer = (value: V | null): void => {
      useDialog.setState({ open: null });
      resolve(value);
    };
    useDialog.setState({ open: { ...question, answer } });
  });
}

type Confirmation = Omit<Question<true>, 'choices'> & { label: string; danger?: boolean };

export async function confirm({ label, danger, ...question }: Confirmation): Promise<boolean> {
  return (await ask({ ...question, choices: [{ value: true, label, danger, testID: 'confirm' }] })) ?? false;
}
