import { z } from 'zod';

import { positionSchema, type Position } from '@domain/geo/position';

/** A point, lines or an area. The `paths` of an area are its rings, under the even-odd rule. */
export const shapeSchema = z.object({
  paths: z.array(z.array(positionSchema)),
  isArea: z.boolean(),
});
export type Shape = z.infer<typeof shapeSchema>;

export function createPointShape(position: Position): Shape {
  return { paths: [[position, position]], isArea: false };
}

// A GeoJSON position can carry an elevation and a measure.
const vertexSchema = z
  .tuple([z.number(), z.number()], z.unknown())
  .transform(([longitude, latitude]): Position => [longitude, latitude]);
const pathSchema = z.array(vertexSchema);

export const geoJsonShapeSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('Point'), coordinates: vertexSchema }),
    z.object({ type: z.literal('LineString'), coordinates: pathSchema }),
    z.object({ type: z.literal('MultiLineString'), coordinates: z.array(pathSchema) }),
    z.object({ type: z.literal('Polygon'), coordinates: z.array(pathSchema) }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(z.array(pathSchema)) }),
  ])
  .transform(({ type, coordinates }): Shape => {
    switch (type) {
      case 'Point':
        return createPointShape(coordinates);
      case 'LineString':
        return { paths: [coordinates], isArea: false };
      case 'MultiLineString':
        return { paths: coordinates, isArea: false };
      case 'Polygon':
        return { paths: coordinates, isArea: true };
      case 'MultiPolygon':
        return { paths: coordinates.flat(), isArea: true };
    }
  });
