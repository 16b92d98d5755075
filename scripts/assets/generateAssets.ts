// Regenerates the committed files in assets/. Run from the repository root.
import { generateImages } from './generateImages';
import { generateSounds } from './generateSounds';

generateImages('assets/images');
generateSounds('assets/sounds');
