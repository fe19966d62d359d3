// To install from a git URL, npm clones the repository, installs it and packs it without running
// `prepack`. It marks that inner install with this variable. A plain `npm ci` builds nothing.
import { execSync } from 'node:child_process';

if (process.env._PACOTE_NO_PREPARE_) execSync('npm run build', { stdio: 'inherit' });
