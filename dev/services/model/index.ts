import { z } from 'zod';

import { CHAT_PURPOSES, PURPOSE_HEADER } from '@functions/providers/model/chatModel';
import { buildAdvisorAnswer } from '@test/fakes/model/advisorAnswer';
import { buildPhotoAnalysis } from '@test/fakes/model/photoAnalysis';
import { buildSpeciesDescription } from '@test/fakes/model/speciesDescription';

import type { FakeService } from '../fakeService';
import { buildCompletion, parsePrompt } from './wireFormat';

const RESPONDERS = {
  advisor_answer: buildAdvisorAnswer,
  photo_identification: buildPhotoAnalysis,
  species_description: buildSpeciesDescription,
};

/** An OpenAI-compatible chat completions endpoint with canned answers. */
export const modelService: FakeService = {
  getSettings: ({ servicesUrl }) => ({
    MODEL_BASE_URL: `${servicesUrl}/model/v1`,
    MODEL_NAME: 'sample-model',
  }),

  addRoutes(router) {
    router.post('/model/v1/chat/completions', async (request, response) => {
      const purpose = z.enum(CHAT_PURPOSES).parse(request.get(PURPOSE_HEADER));
      response.json(buildCompletion(await RESPONDERS[purpose](parsePrompt(request.body))));
    });
  },
};
