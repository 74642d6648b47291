import type { FakeService } from '../fakeService';

export const speciesService: FakeService = {
  getSettings: () => ({}),
  addRoutes: () => undefined,
};
