import { Router } from 'express';

import type { FakeState } from '../state';

export function createQueueRouter(_state: FakeState): Router {
  return Router();
}
