import { configure } from '@testing-library/react-native';

// A screen on real SQLite can exceed the default of one second on a busy machine.
configure({ asyncUtilTimeout: 15_000 });
