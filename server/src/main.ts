import { runProduction } from './production';
import { exitWith } from './startup-error';

await runProduction().catch(exitWith);
