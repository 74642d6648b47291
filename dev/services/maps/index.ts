import type { FakeService } from '../fakeService';

export const mapService: FakeService = {
  getSettings: () => ({}),
  addRoutes: () => undefined,
};
