import { readdirSync } from 'node:fs';
import { join } from 'node:path';

// Each file stands in for the native side of some packages.
for (const file of readdirSync(join(__dirname, 'mocks'))) jest.requireActual(join(__dirname, 'mocks', file));
