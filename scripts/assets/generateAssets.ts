// Regenerates the committed files in assets/. Run from the repository root.
import { generateFonts } from './generateFonts';
import { generateImages } from './generateImages';
import { generateSounds } from './generateSounds';

generateImages('assets/images');
generateSounds('assets/sounds');
void generateFonts('assets/fonts');
