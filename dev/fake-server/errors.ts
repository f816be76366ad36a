import type { Response } from 'express';

import type { ErrorResponse } from '../../src/services/api';

export type ErrorBody = Omit<ErrorResponse, 'message'>;

export function sendError(response: Response, status: number, body: ErrorBody) {
  response.status(status).json({ ...body, message: `fake ${body.code}` });
}
