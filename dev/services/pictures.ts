import { renderScenePicture, renderSpeciesPicture, sceneNameSchema } from '../samples/pictures';
import type { FakeService } from './fakeService';

export const pictureService: FakeService = {
  getSettings: () => ({}),

  addRoutes(router) {
    router.get('/pictures/species/:name.jpg', async (request, response) => {
      response.type('jpeg').send(await renderSpeciesPicture(request.params.name));
    });
    router.get('/pictures/scenes/:name.jpg', async (request, response) => {
      response
        .type('jpeg')
        .send(await renderScenePicture(sceneNameSchema.parse(request.params.name)));
    });
  },
};
