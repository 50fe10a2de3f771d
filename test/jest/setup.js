require('fast-check').configureGlobal({seed: 2027});

// React's development build captures a stack for each element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;
