import { expo } from './expo';

expo(['start', '--web', '--localhost', ...process.argv.slice(2)]);
