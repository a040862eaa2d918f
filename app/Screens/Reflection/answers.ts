import { REFLECTION } from '@Constants/Wording/planning';
import { unpackAnswers } from '@Core/reflectionText';

export const QUESTIONS = ['wentWell', 'didnt', 'change'] as const;

/** A reflection that lost a conflict, as text to read. */
export function describeAnswers(packed: string): string {
  const answers = unpackAnswers(packed);
  return QUESTIONS.filter((question) => answers[question] !== '')
    .map((question) => `${REFLECTION.prompts[question]}\n${answers[question]}`)
    .join('\n\n');
}
