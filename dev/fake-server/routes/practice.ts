import { Router } from 'express';

import type { FakeState } from '../state';

export function createPracticeRouter(_state: FakeState): Router {
  return Router();
}
