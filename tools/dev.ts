import { expo } from './expo';

// Headless, since Expo otherwise downloads its desktop debugger.
expo(['start', '--web', '--localhost', ...process.argv.slice(2)], { env: { EXPO_UNSTABLE_HEADLESS: '1' } });
