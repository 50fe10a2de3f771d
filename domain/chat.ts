export const MAX_QUESTION_LENGTH = 500;

// prettier-ignore
export const TOPIC_CATEGORIES = ['route', 'drivingTime', 'tachograph', 'adr', 'tolls', 'roadRules', 'load', 'maintenance', 'warningLights', 'breakdowns', 'fuel'] as const;
export type TopicCategory = (typeof TOPIC_CATEGORIES)[number];

/** An answer is plain text in which the prefix of a line states its kind. */
const LINE_PREFIXES = {
  title: '# ',
  point: '- ',
  source: '[§] ',
  suggestion: '[?] ',
  interruption: '[…] ',
  note: '[!] ',
  // The empty prefix matches every line, so it comes last.
  paragraph: '',
};

export type AnswerLineKind = keyof typeof LINE_PREFIXES;

export interface AnswerLine {
  kind: AnswerLineKind;
  text: string;
}

const LINE_KINDS = Object.keys(LINE_PREFIXES) as AnswerLineKind[];

/** Collapses line breaks, so that a stop's name cannot start a line of another kind. */
export function formatAnswerLine(kind: AnswerLineKind, text: string): string {
  return `${LINE_PREFIXES[kind]}${text.replace(/[\r\n]+/g, ' ')}\n`;
}

export function parseAnswerLines(answer: string): AnswerLine[] {
  return answer
    .split('\n')
    .map(line => line.trim())
    .filter(line => line !== '')
    .map(line => {
      const kind = LINE_KINDS.find(candidate => line.startsWith(LINE_PREFIXES[candidate])) ?? 'paragraph';
      return {kind, text: line.slice(LINE_PREFIXES[kind].length)};
    });
}

/** The server ends every answer with the note, and marks one that was cut off. */
export function isAnswerComplete(lines: readonly AnswerLine[]): boolean {
  return lines.at(-1)?.kind === 'note' && lines.every(line => line.kind !== 'interruption');
}
