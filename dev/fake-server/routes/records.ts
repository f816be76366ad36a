import { Router } from 'express';

import { toIstDate } from '../../../src/shared/utils/dates';
import {
  asha,
  buildAuditEntry,
  buildRecall,
  buildRecord,
  buildReport,
  PNG_BASE64,
} from '../recordFixtures';
import type { FakeState } from '../state';

export function createRecordsRouter(_state: FakeState): Router {
  const router = Router();

  router.get('/patients/recent', (_request, response) => {
    response.json({
      items: [{ ...asha, lastVisitDate: toIstDate(Date.now()) }],
    });
  });

  router.post('/patients/:id/open', ({ params }, response) => {
    response.json(buildRecord({ id: params.id }));
  });

  router.post('/patients/:id/phone', (_request, response) => {
    response.json({ phone: buildRecord().phone });
  });

  router.put('/patients/:id', (_request, response) => {
    response.json(asha);
  });

  router.post('/appointments/:id/reports', (request, response) => {
    request.resume().on('end', () => response.status(201).json(buildReport()));
  });

  router.get(
    ['/reports/:id/image', '/reports/:id/thumbnail'],
    (_request, response) => {
      response.type('png').send(Buffer.from(PNG_BASE64, 'base64'));
    },
  );

  router.patch('/reports/:id', ({ params, body }, response) => {
    response.json(buildReport({ id: params.id, ...body }));
  });

  router.delete('/reports/:id', (_request, response) => {
    response.sendStatus(204);
  });

  router.get('/recalls', (_request, response) => {
    response.json({ items: [buildRecall()] });
  });

  router.post('/recalls', ({ body }, response) => {
    response.status(201).json(buildRecall({ id: body.id, dueOn: body.dueOn }));
  });

  router.patch('/recalls/:id', ({ body }, response) => {
    response.json(buildRecall({ status: body.status }));
  });

  router.get('/audit-entries', (_request, response) => {
    response.json({ items: [buildAuditEntry()], nextCursor: null });
  });

  return router;
}
