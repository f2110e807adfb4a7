import { buildBackend } from './build-backend';
import { buildWeb } from './build-web';

await buildBackend();
if (!process.argv.includes('--api-only')) buildWeb();
