import type { FakeService } from '../fakeService';

export const landDataService: FakeService = {
  getSettings: () => ({}),
  addRoutes: () => undefined,
};
