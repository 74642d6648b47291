import type { FakeService } from '../fakeService';

export const modelService: FakeService = {
  getSettings: () => ({}),
  addRoutes: () => undefined,
};
