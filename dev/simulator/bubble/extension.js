import { BubbleControls } from './BubbleControls.js';
import { BubbleLayer } from './BubbleLayer.js';
import './bubble.css';

export const bubbleExtension = { Controls: BubbleControls, Layer: BubbleLayer };
