import type { FakeService } from '../fakeService';

export const consultationService: FakeService = {
  getSettings: () => ({}),
  addRoutes: () => undefined,
};
