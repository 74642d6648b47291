import {
  createFieldContract,
  deleteFieldContract,
  updateFieldContract,
} from '@domain/fields/fieldContracts';
import { searchPlacesContract } from '@domain/fields/placeSearch';

import { defineCallable, type FunctionDefinition } from '../core/callable';
import { createField } from './createField';
import { deleteField } from './deleteField';
import { searchPlaces } from './searchPlaces';
import { updateField } from './updateField';

/** Validating 100,000 vertices needs more than the default 256 MiB. */
const GEOMETRY_OPTIONS = { memory: '512MiB' } as const;

export const FIELD_FUNCTIONS: FunctionDefinition[] = [
  defineCallable(createFieldContract, createField, GEOMETRY_OPTIONS),
  defineCallable(updateFieldContract, updateField, GEOMETRY_OPTIONS),
  defineCallable(deleteFieldContract, deleteField),
  defineCallable(searchPlacesContract, searchPlaces),
];
