import { probeDatabase } from '../models/health.js';

export const checkHealth = ({ db }) => probeDatabase(db.read);
