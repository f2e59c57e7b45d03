import fc from 'fast-check';
import { loadDevEnvironment } from '../../dev/loadDevEnvironment.ts';

loadDevEnvironment();
fc.configureGlobal({ seed: 18 });
