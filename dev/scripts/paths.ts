import path from 'node:path';

const rootDirectory = path.resolve(__dirname, '../..');

export const backendDirectory = path.join(rootDirectory, 'backend');
export const mobileDirectory = path.join(rootDirectory, 'mobile');
export const devDirectory = path.join(rootDirectory, 'dev');
/** Generated files that Git ignores. */
export const outputDirectory = path.join(devDirectory, 'output');
