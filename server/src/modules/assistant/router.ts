import {defineOperation} from '../../http/operation';
import {deleteChatMessages, listChatMessages} from './repository';
import {chatHistorySchema, chatRequestSchema, chatTopicsSchema, localeQuerySchema} from './schemas';
import {answerQuestion, listChatTopics} from './service';
import {streamText} from './textStream';

export const assistantOperations = [
  defineOperation({
    operationId: 'askAssistant',
    summary: 'Streams the answer to a question as plain text',
    method: 'post',
    path: '/chat',
    access: 'driver',
    body: chatRequestSchema,
    response: {contentType: 'text/plain'},
    handleRequest: (dependencies, {caller, body, response}) =>
      streamText(response, stream => answerQuestion(dependencies, caller, body, stream)),
  }),

  defineOperation({
    operationId: 'listChatMessages',
    summary: "Returns the caller's conversation, oldest message first",
    method: 'get',
    path: '/chat/messages',
    access: 'driver',
    response: chatHistorySchema,
    handleRequest: async ({db}, {caller}) => ({messages: await listChatMessages(db, caller.user.id)}),
  }),

  defineOperation({
    operationId: 'deleteChatMessages',
    summary: "Deletes the caller's conversation",
    method: 'delete',
    path: '/chat/messages',
    access: 'driver',
    isAllowedAfterTrial: true,
    handleRequest: ({db}, {caller}) => deleteChatMessages(db, caller.user.id),
  }),

  defineOperation({
    operationId: 'listChatTopics',
    summary: 'Returns the topics of the knowledge base, each with a suggested question',
    method: 'get',
    path: '/chat/topics',
    access: 'driver',
    query: localeQuerySchema,
    response: chatTopicsSchema,
    handleRequest: (_dependencies, {caller, query}) =>
      Promise.resolve({topics: listChatTopics(query.locale ?? caller.user.locale)}),
  }),
];
