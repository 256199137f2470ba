import sharp from 'sharp';
import { streetScene, type Scene } from './streetScene';

export const scenePhoto = (scene: Scene, size = { width: 1200, height: 900 }) =>
  sharp(Buffer.from(streetScene(scene, size)))
    .jpeg({ quality: 90 })
    .toBuffer();
