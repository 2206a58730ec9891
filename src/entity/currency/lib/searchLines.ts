import { fold } from './searchWords';

// Terms are kept as the lines of a text. Hermes has no JIT, and without one a single `includes` is
// much faster than a loop over words.

/** Each term as it is and run together ("hongkong"), with a space on both sides of every word. */
export function linesOf(terms: string[]) {
  const text = fold(terms.join('\n'));
  const lines = new Set(`${text}\n${text.replaceAll(' ', '')}`.split('\n'));
  return `\n ${[...lines].join(' \n ')} \n`;
}

export type Test = (lines: string) => boolean;

/** An Arabic word in the lines has its article and its ending, which a stem has lost. */
function testFor(stem: string, before: string, after: string): Test {
  const plain = before + stem + after;
  if (!/[ء-ي]/.test(stem)) return (lines) => lines.includes(plain);
  const words = after === '' ? [stem] : [stem, `${stem}ه`, `${stem}ات`];
  const forms = words.flatMap((word) => [before + word + after, `${before}ال${word}${after}`]);
  return (lines) => lines.includes(stem) && forms.some((form) => lines.includes(form));
}

export const beginning = (stem: string) => testFor(stem, ' ', '');

export const wholeWord = (stem: string) => testFor(stem, ' ', ' ');

export const wholeTerm = (stem: string) => testFor(stem, '\n ', ' \n');
