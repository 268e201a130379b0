import {XMLParser} from 'fast-xml-parser';
import {CANVAS_SIZE, GRADIENT_COLORS, MARK_SVG, WHITE} from './artwork';

const HEADER = `<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from dev/icons by npm run generate:icons. -->`;
const NAMESPACE = 'xmlns:android="http://schemas.android.com/apk/res/android"';

interface MarkPath {
  d: string;
  'stroke-width': string;
  'stroke-opacity': string;
}

interface MarkOptions {
  sizeDp: number;
  /** The side of the centred square of the canvas that the drawable shows. */
  cropSize: number;
  color: string;
}

/** Returns the XML of each Android drawable, by resource name. */
export function createVectorDrawables(): Record<string, string> {
  return {
    ic_launcher_background: createBackgroundDrawable(),
    ic_launcher_foreground: createMarkDrawable({
      sizeDp: 108,
      cropSize: CANVAS_SIZE,
      color: WHITE,
    }),
    ic_notification: createMarkDrawable({
      sizeDp: 24,
      cropSize: 54,
      color: WHITE,
    }),
    // Android 12 draws its splash icon at 288 dp.
    launch_mark: createMarkDrawable({
      sizeDp: 288,
      cropSize: 144,
      color: '@color/brand',
    }),
  };
}

function createMarkDrawable({sizeDp, cropSize, color}: MarkOptions): string {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
  });
  const markPaths: MarkPath[] = parser.parse(MARK_SVG).svg.path;
  const offset = (cropSize - CANVAS_SIZE) / 2;
  const pathElements = markPaths.map(
    markPath => `        <path
            android:pathData="${markPath.d}"
            android:strokeAlpha="${markPath['stroke-opacity']}"
            android:strokeColor="${color}"
            android:strokeLineCap="round"
            android:strokeWidth="${markPath['stroke-width']}" />`,
  );
  return `${HEADER}
<vector ${NAMESPACE}
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${cropSize}"
    android:viewportHeight="${cropSize}">
    <group android:translateX="${offset}" android:translateY="${offset}">
${pathElements.join('\n')}
    </group>
</vector>
`;
}

function createBackgroundDrawable(): string {
  return `${HEADER}
<shape ${NAMESPACE}>
    <gradient
        android:angle="270"
        android:startColor="${GRADIENT_COLORS.top}"
        android:endColor="${GRADIENT_COLORS.bottom}" />
</shape>
`;
}
