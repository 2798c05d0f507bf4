import { textRule } from './text';

export const validateReviewMessage = textRule({
  max: 1000,
  multiline: true,
  required: { en: 'Tell us what happened.', es: 'Cuéntanos qué pasó.' },
});
