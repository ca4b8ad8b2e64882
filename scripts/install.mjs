import { install } from './run.mjs';

install(process.argv[2]);
