import './cache/account';
import './cache/billing';
import './cache/practice';
import './cache/queue';
import './cache/records';

export * from './apiError';
export * from './generated/endpoints';
export { generatedApi as api } from './generated/endpoints';
