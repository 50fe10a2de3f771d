import {postToApp} from './bridge';

postToApp({type: 'ready'});
