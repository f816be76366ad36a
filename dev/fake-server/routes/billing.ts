import { Router } from 'express';

import type { FakeState } from '../state';

export function createBillingRouter(_state: FakeState): Router {
  return Router();
}
