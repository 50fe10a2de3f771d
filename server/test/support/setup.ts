import fc from 'fast-check';
import {afterAll, vi} from 'vitest';

fc.configureGlobal({seed: 2027});

// The next test file shares this file's modules.
afterAll(() => void vi.restoreAllMocks());
