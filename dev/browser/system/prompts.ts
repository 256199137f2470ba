import type { ReactNode } from 'react';
import { observable } from '../simulator/observable';

interface Question {
  title: string;
  content?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
}

interface Prompt extends Question {
  answer(confirmed: boolean): void;
}

/** The first is on screen; the others wait their turn. */
export const prompts = observable<Prompt[]>([]);

/** Shows one of the phone's own dialogs over the app. True when it is confirmed. */
export const ask = (question: Question) =>
  new Promise<boolean>(resolve => {
    function answer(confirmed: boolean) {
      prompts.set(prompts.get().slice(1));
      resolve(confirmed);
    }
    prompts.set([...prompts.get(), { ...question, answer }]);
  });
