import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {ApiClient} from './client';

export const [ApiProvider, useApi] = createRequiredContext<ApiClient>('Api');
