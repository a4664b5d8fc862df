import {rm} from 'node:fs/promises';
import path from 'node:path';

export default function removeBuilds() {
  return rm(path.join(process.env.E2E_RUN_DIRECTORY, 'build'), {
    recursive: true,
    force: true,
  });
}
