require('react-native-reanimated').setUpTests();
require('fast-check').configureGlobal({seed: 2027});
