export { BOUNDARY_ERROR_MESSAGES, MAX_BOUNDARY_FILE_BYTES, MIN_VERTEX_COUNT } from './boundary';
export { exportBoundary, type BoundaryFormat } from './exportBoundary';
export { parseBoundaryFile, type BoundaryFileResult } from './parseBoundaryFile';
export { validateBoundary } from './validateBoundary';
