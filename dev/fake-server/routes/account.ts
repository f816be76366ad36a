import { Router } from 'express';

import type { FakeState } from '../state';

export function createAccountRouter(_state: FakeState): Router {
  return Router();
}
