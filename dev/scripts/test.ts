// Set before any module reads it. The tests then run beside `npm run dev`, on their own ports.
process.env.EXPO_PUBLIC_PORT_OFFSET ??= '10000';

void import('./runTests').then(({ runTests }) => runTests(process.argv.slice(2)));
