// Expo reads the page template only from its own project root, so the dev entry needs a copy.
import { cpSync } from 'node:fs';

cpSync('public', 'dev/public', { recursive: true });
