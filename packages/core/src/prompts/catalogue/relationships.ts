export const RELATIONSHIPS = [
  'Whose footsteps would you know on the stairs?',
  'With whom is silence easy?',
  'What do you do for someone that they have never noticed?',
];
