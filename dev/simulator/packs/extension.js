import { PackBuildLayer } from './PackBuildLayer.js';
import { PackControls } from './PackControls.js';

export const packsExtension = { Controls: PackControls, Layer: PackBuildLayer };
