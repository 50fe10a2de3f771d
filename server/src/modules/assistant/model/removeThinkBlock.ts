const OPENING_TAG = '<think>';
const CLOSING_TAG = '</think>';

/** Returns an empty string while `text` can still be, or is, an unfinished block. */
function getTextAfterBlock(text: string): string {
  if (OPENING_TAG.startsWith(text)) return '';
  if (!text.startsWith(OPENING_TAG)) return text;
  const closingIndex = text.indexOf(CLOSING_TAG);
  return closingIndex < 0 ? '' : text.slice(closingIndex + CLOSING_TAG.length).trimStart();
}

/** Removes leading white space and a leading `<think>` block, whose tags can span pieces. */
export async function* removeThinkBlock(pieces: AsyncIterable<string>): AsyncGenerator<string> {
  let leadingText = '';
  let hasAnswerStarted = false;
  for await (const piece of pieces) {
    if (hasAnswerStarted) {
      yield piece;
      continue;
    }
    leadingText += piece;
    const answerStart = getTextAfterBlock(leadingText.trimStart());
    hasAnswerStarted = answerStart !== '';
    if (hasAnswerStarted) yield answerStart;
  }
}
