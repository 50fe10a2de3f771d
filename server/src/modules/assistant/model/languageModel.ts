import {EventSourceParserStream} from 'eventsource-parser/stream';
import {z} from 'zod';
import type {Config} from '../../../config';
import {removeThinkBlock} from './removeThinkBlock';

export interface ModelMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface LanguageModel {
  /** Yields non-empty pieces of the answer. Throws unless the model has finished the answer. */
  streamAnswer(messages: ModelMessage[], signal: AbortSignal): AsyncIterable<string>;
}

type ModelSettings = Pick<Config, 'LLM_MODEL' | 'LLM_API_KEY' | 'LLM_EXTRA_BODY'>;

const DEFAULT_TIMEOUTS = {
  /** Allows for a server that first loads the model. */
  firstOutputMs: 60_000,
  /** Below the app's inactivity timeout, so that the answer ends cleanly. */
  idleMs: 12_000,
  totalMs: 180_000,
};
const MAX_EVENT_LENGTH = 1_000_000;
const MAX_LOGGED_BODY_LENGTH = 500;

const chunkSchema = z.object({
  error: z.unknown().optional(),
  choices: z
    .array(
      z.object({
        delta: z
          .object({
            content: z.string().nullish(),
            reasoning: z.string().nullish(),
            reasoning_content: z.string().nullish(),
          })
          .default({}),
        finish_reason: z.string().nullish(),
      }),
    )
    .default([]),
});

async function* readContent(response: Response, onOutput: () => void): AsyncGenerator<string> {
  if (!response.ok || !response.body) {
    const body = (await response.text()).slice(0, MAX_LOGGED_BODY_LENGTH);
    throw new Error(`Language model returned status ${response.status}: ${body}`);
  }

  const events = response.body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream({maxBufferSize: MAX_EVENT_LENGTH}));
  let finishReason: string | null = null;
  for await (const {data} of events) {
    if (data === '[DONE]') break;
    const {error, choices} = chunkSchema.parse(JSON.parse(data));
    if (error) throw new Error(`Language model sent error ${JSON.stringify(error)}`);
    const [choice] = choices;
    if (!choice) continue;

    if (Object.values(choice.delta).some(Boolean)) onOutput();
    if (choice.delta.content) yield choice.delta.content;
    finishReason = choice.finish_reason ?? finishReason;
  }
  // [DONE] also follows a failure, so only finish_reason proves that the answer is complete.
  if (finishReason !== 'stop') throw new Error(`finish_reason must be stop, got ${String(finishReason)}`);
}

/** Calls the OpenAI-compatible endpoint of llama.cpp, Ollama or vLLM. */
export function createLanguageModel(
  baseUrl: string,
  {LLM_MODEL, LLM_API_KEY, LLM_EXTRA_BODY}: ModelSettings,
  timeouts = DEFAULT_TIMEOUTS,
): LanguageModel {
  function requestCompletion(messages: ModelMessage[], signal: AbortSignal): Promise<Response> {
    const body = {
      model: LLM_MODEL,
      max_tokens: 700,
      temperature: 0.2,
      ...LLM_EXTRA_BODY,
      messages,
      stream: true,
    };
    return fetch(`${baseUrl.replace(/\/$/, '')}/chat/completions`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(LLM_API_KEY && {Authorization: `Bearer ${LLM_API_KEY}`}),
      },
      body: JSON.stringify(body),
      // The prompt holds route facts, which go to the configured host only.
      redirect: 'error',
      signal,
    });
  }

  return {
    async *streamAnswer(messages, signal) {
      const controller = new AbortController();
      const startTimer = (name: keyof typeof timeouts) =>
        setTimeout(
          () => controller.abort(new Error(`Language model exceeded ${name} ${timeouts[name]}`)),
          timeouts[name],
        );
      const totalTimer = startTimer('totalMs');
      let outputTimer = startTimer('firstOutputMs');

      function restartOutputTimer(): void {
        clearTimeout(outputTimer);
        outputTimer = startTimer('idleMs');
      }

      const abortRequest = () => controller.abort(signal.reason);
      signal.addEventListener('abort', abortRequest);
      try {
        signal.throwIfAborted();
        const response = await requestCompletion(messages, controller.signal);
        yield* removeThinkBlock(readContent(response, restartOutputTimer));
      } finally {
        signal.removeEventListener('abort', abortRequest);
        clearTimeout(totalTimer);
        clearTimeout(outputTimer);
      }
    },
  };
}
