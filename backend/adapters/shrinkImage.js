// Run by `images.js` as `node shrinkImage.js <path> <format>`. Writes the shrunk image to standard output.
import { DAMAGED_EXIT_CODE, shrinkOriginal } from './images.js';

const [path, format] = process.argv.slice(2);
await shrinkOriginal(path, format).then(
  (image) => process.stdout.write(image),
  (error) => (process.exitCode = error.status === 400 ? DAMAGED_EXIT_CODE : 1),
);
