import { extendTailwindMerge } from 'tailwind-merge';
import { fontFaces, radii, spacing, typeScale } from '../config/tokens';

/** Joins class names; of two that set the same thing, the later wins. */
export const classes = extendTailwindMerge({
  extend: {
    theme: {
      spacing: [...Object.keys(spacing), 'touch'],
      borderRadius: Object.keys(radii),
    },
    classGroups: {
      'font-size': [{ text: Object.keys(typeScale) }],
      'font-family': [{ font: Object.keys(fontFaces) }],
    },
  },
});
