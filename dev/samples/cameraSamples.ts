/** Paths, on the fake services' server, of the JPEG pictures that the sample camera shows. */
export const CAMERA_SAMPLE_PATHS: [string, ...string[]] = ['/pictures/scenes/meadow.jpg'];
