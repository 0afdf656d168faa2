import { writeFileSync } from 'node:fs';

import { buildContentIndex } from './contentIndex';

writeFileSync('content/searchIndex.json', `${JSON.stringify(buildContentIndex(), null, 1)}\n`);
