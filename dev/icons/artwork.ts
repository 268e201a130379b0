import {readFileSync} from 'node:fs';
import path from 'node:path';

export const MARK_SVG = readFileSync(path.join(__dirname, 'mark.svg'), 'utf8');

/** The side of mark.svg's viewBox, which is the canvas of an adaptive icon. */
export const CANVAS_SIZE = 108;

export const WHITE = '#FFFFFF';

/** The launcher icon's background. Its midpoint is close to the brand violet. */
export const GRADIENT_COLORS = {top: '#7240FF', bottom: '#420FD6'};
