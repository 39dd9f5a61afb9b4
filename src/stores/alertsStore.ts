import { leaveAlertSchema } from '@bora/core';
import { z } from 'zod';
import { createPersistedStore } from './createPersistedStore';

export const useAlertsStore = createPersistedStore({
  name: 'alerts',
  version: 1,
  schema: z.object({ alerts: z.array(leaveAlertSchema) }),
  createInitialState: () => ({ alerts: [] }),
});
