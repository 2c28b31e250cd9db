import { writeFileSync } from 'node:fs';

import { collectLicenses } from './collectLicenses';

writeFileSync('assets/licenses.json', `${JSON.stringify(collectLicenses(), null, 2)}\n`);
