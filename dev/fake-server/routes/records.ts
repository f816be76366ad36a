import { Router } from 'express';

import type { FakeState } from '../state';

export function createRecordsRouter(_state: FakeState): Router {
  return Router();
}
